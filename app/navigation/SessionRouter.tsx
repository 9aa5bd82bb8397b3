import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AccountScopeContext } from '@/hooks/useAccountScope';
import { useFeedback } from '@/hooks/useFeedback';
import { useSession } from '@/hooks/useSession';

import { SignInScreen } from '../auth/SignInScreen';
import { StorageFailureScreen } from '../auth/StorageFailureScreen';
import { StackNavigator } from './StackNavigator';

export function SessionRouter(): ReactElement {
  const { session, restoreSession, signOut } = useSession();
  const { showError } = useFeedback();

  switch (session.status) {
    case 'signedOut':
      return <SignInScreen />;
    case 'storageFailed':
      return (
        <StorageFailureScreen
          error={session.error}
          onRetry={() => restoreSession().catch(showError)}
          onSignOut={() => signOut().catch(showError)}
        />
      );
    case 'signedIn':
      // The key discards every screen's state when the account changes.
      return (
        <AccountScopeContext key={session.scope.directoryPath} value={session.scope}>
          <QueryClientProvider client={session.scope.queryClient}>
            <StackNavigator />
          </QueryClientProvider>
        </AccountScopeContext>
      );
  }
}
