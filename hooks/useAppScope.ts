import { createContext, useContext } from 'react';

import type { Services } from '@/services/services';
import type { AppScope } from '@/stores/appScope';

export const AppScopeContext = createContext<AppScope | null>(null);

export function useAppScope(): AppScope {
  const scope = useContext(AppScopeContext);
  if (!scope) throw new Error('useAppScope requires an AppScopeContext provider');
  return scope;
}

export function useServices(): Services {
  return useAppScope().services;
}
