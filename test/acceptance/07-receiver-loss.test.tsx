import { screen } from '@testing-library/react-native';

import { renderArWithReceiver } from '../support/toolActions';

const LOSS_MESSAGE = 'Receiver lost – switched to device location';

it('shows a toast and the source "device" within 3 s of switching the receiver off', async () => {
  const { device } = await renderArWithReceiver();
  await screen.findByText('receiver, RTK fixed');

  device.services.receiverTransport.setPowered(false);

  expect(await screen.findByText(LOSS_MESSAGE, {}, { timeout: 3000 })).toBeOnTheScreen();
  expect(screen.getByText('device')).toBeOnTheScreen();
});
