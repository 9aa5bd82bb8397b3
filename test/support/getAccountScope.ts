import type { AppScope } from '@/stores/appScope';
import type { AccountScope } from '@/stores/session/accountScope';

export function getAccountScope(app: AppScope): AccountScope {
  const { session } = app.sessionStore.getState();
  if (session.status === 'storageFailed') throw session.error;
  if (session.status === 'signedOut') throw new Error('Expected a session, received signedOut');
  return session.scope;
}
