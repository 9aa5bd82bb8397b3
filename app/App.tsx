import '@/global.css';

import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogHost } from '@/components/ui/DialogHost';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { ToastHost } from '@/components/ui/ToastHost';
import { useAppFonts } from '@/hooks/useAppFonts';
import { AppScopeContext } from '@/hooks/useAppScope';
import { useAppStartup } from '@/hooks/useAppStartup';
import type { Services } from '@/services/services';

import { StorageFailureScreen } from './auth/StorageFailureScreen';
import { SessionRouter } from './navigation/SessionRouter';

export function App({ services }: { services: Services }): ReactElement | null {
  const areFontsReady = useAppFonts();
  const startup = useAppStartup(services);

  // The splash screen stays until the first view is rendered.
  if (!areFontsReady || startup.status === 'opening') return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <ErrorBoundary>
          {startup.status === 'failed' ? (
            <StorageFailureScreen error={startup.error} onRetry={startup.retryStartup} />
          ) : (
            <AppScopeContext value={startup.scope}>
              <SessionRouter />
              <ToastHost />
              <DialogHost />
            </AppScopeContext>
          )}
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
