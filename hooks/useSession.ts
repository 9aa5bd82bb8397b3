import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { AccountScope } from '@/stores/session/accountScope';
import type { SessionState } from '@/stores/session/sessionStore';

import { useAppScope } from './useAppScope';

export const AccountScopeContext = createContext<AccountScope | null>(null);

export function useSession(): SessionState {
  return useStore(useAppScope().sessionStore);
}

export function useAccountScope(): AccountScope {
  const scope = useContext(AccountScopeContext);
  if (!scope) throw new Error('useAccountScope requires an AccountScopeContext provider');
  return scope;
}

export function useIsDemo(): boolean {
  return useContext(AccountScopeContext)?.account.isDemo ?? false;
}
