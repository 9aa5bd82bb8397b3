import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AccountScopeContext } from '@/hooks/useAccountScope';
import { AppScopeContext } from '@/hooks/useAppScope';

import { registerCleanup } from './cleanup';
import { createTestDevice, openTestAppScope } from './createTestDevice';
import { getAccountScope } from './getAccountScope';

const Stack = createNativeStackNavigator();

/** Renders one component as a screen of the demo session. */
export async function renderInScope(element: ReactElement): Promise<void> {
  const app = await openTestAppScope(await createTestDevice());
  await app.sessionStore.getState().startDemo();
  const account = getAccountScope(app);
  const { unmount } = render(
    <AppScopeContext value={app}>
      <AccountScopeContext value={account}>
        <QueryClientProvider client={account.queryClient}>
          <NavigationContainer>
            <Stack.Navigator>
              <Stack.Screen name="Test">{() => element}</Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </QueryClientProvider>
      </AccountScopeContext>
    </AppScopeContext>,
  );
  registerCleanup(unmount);
}
