import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../support/appActions';
import { createTestDevice } from '../support/createTestDevice';
import { renderApp } from '../support/renderApp';

const SIGN_IN_LABEL = 'Sign in with organisation account';

async function startSignIn() {
  const device = await createTestDevice();
  device.services.browserSignIn.keepsCookies = true;
  await renderApp(device);
  await pressButton(SIGN_IN_LABEL);
  await screen.findByText(/You are signing in as crew\./);
  return device;
}

async function rejectAccount() {
  const device = await startSignIn();
  await pressButton('No, sign out');
  await screen.findByRole('button', { name: SIGN_IN_LABEL, busy: false });
  return device;
}

describe('in a browser that keeps cookies', () => {
  it('opens the account that the user confirms', async () => {
    await startSignIn();

    await pressButton('Yes, continue');

    expect(await screen.findByText('Downtown utilities')).toBeOnTheScreen();
  });

  it('stores no token of a rejected account', async () => {
    const { services } = await rejectAccount();

    expect(services.secureStorage.items.size).toBe(0);
  });

  it('revokes the token of a rejected account', async () => {
    const { proxy } = await rejectAccount();

    await waitFor(() => expect(proxy.requestUrls).toContain('/auth/revoke'));
  });

  it('signs a rejected account out of the browser', async () => {
    const { services } = await rejectAccount();

    expect(services.browserSignIn.username).toBeNull();
  });
});
