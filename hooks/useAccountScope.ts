import { createContext, useContext } from 'react';

import type { AccountScope } from '@/stores/session/accountScope';

export const AccountScopeContext = createContext<AccountScope | null>(null);

export function useAccountScope(): AccountScope {
  const scope = useContext(AccountScopeContext);
  if (!scope) throw new Error('useAccountScope requires an AccountScopeContext provider');
  return scope;
}

export function useIsDemo(): boolean {
  return useContext(AccountScopeContext)?.account.isDemo ?? false;
}
