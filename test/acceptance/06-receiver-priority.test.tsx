import { screen } from '@testing-library/react-native';

import { expectOriginDrawnEast } from '../support/positioningActions';
import { moveReceiver, renderArWithReceiver } from '../support/toolActions';

it('shows "receiver, RTK fixed" with its accuracy in the status bar', async () => {
  await renderArWithReceiver();

  expect(await screen.findByText('receiver, RTK fixed')).toBeOnTheScreen();
  expect(await screen.findByText('±0.02 m · heading ~10°')).toBeOnTheScreen();
});

it('places the overlay by the receiver where the device disagrees', async () => {
  const app = await renderArWithReceiver();

  moveReceiver(app, -2, 0);

  await expectOriginDrawnEast(app, 2);
});
