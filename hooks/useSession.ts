import { useStore } from 'zustand';

import type { SessionState } from '@/stores/session/sessionStore';

import { useAppScope } from './useAppScope';

export function useSession(): SessionState {
  return useStore(useAppScope().sessionStore);
}
