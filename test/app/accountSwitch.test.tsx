import { act, screen, waitFor } from '@testing-library/react-native';

import { openMap, pressButton, renderSignedInApp, signIn, signOut } from '../support/appActions';
import { createTestDevice } from '../support/createTestDevice';

it('shows nothing of the first account when its request is answered after a switch', async () => {
  const device = await createTestDevice();
  const heldRequests = [];
  device.proxy.setFaultSelector((url) =>
    url.startsWith('/maps') ? new Promise((resolve) => heldRequests.push(resolve)) : null,
  );
  const app = await renderSignedInApp(device);
  await waitFor(() => expect(heldRequests).toHaveLength(1));
  device.proxy.setFaultSelector(null);

  await signOut();
  await signIn(app, 'inspector');
  await act(async () => heldRequests[0](null));
  await openMap('Valve inspections');
  await pressButton('Back');

  expect(screen.queryByText('Downtown utilities', { hidden: true })).not.toBeOnTheScreen();
});

it("does not list the first account's cached maps while the second one's are loading", async () => {
  const app = await renderSignedInApp();
  await screen.findByText('Downtown utilities');
  await signOut();
  app.device.proxy.setFaultSelector((url) =>
    url.startsWith('/maps') ? new Promise(() => {}) : null,
  );

  await signIn(app, 'inspector');

  expect(screen.queryByText('Downtown utilities', { hidden: true })).not.toBeOnTheScreen();
});

it('returns to Sign-in with the reason when the portal rejects the refresh token', async () => {
  const { device, user } = await renderSignedInApp();
  const mapCard = await screen.findByText('Downtown utilities');
  device.portal.expireAccessTokens();
  device.portal.revokeRefreshTokens();

  await user.press(mapCard);

  expect(await screen.findByText(/Your sign-in has expired/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try demo' })).toBeOnTheScreen();
});
