import { act, screen } from '@testing-library/react-native';

import { renderArWithReceiver } from '../support/toolActions';

const LOSS_MESSAGE = 'Receiver lost – switched to device location';

it.each([
  ['drops its connection', 'setPowered', false],
  ['falls silent before the link times out', 'setSilent', true],
] as const)(
  'shows a toast and the source "device" within 3 s when a receiver that is switched off %s',
  async (_name, setterName, value) => {
    const { device } = await renderArWithReceiver();
    await screen.findByText('receiver, RTK fixed');

    act(() => device.services.receiverTransport[setterName](value));

    expect(await screen.findByText(LOSS_MESSAGE, {}, { timeout: 3000 })).toBeOnTheScreen();
    expect(screen.getByText('device')).toBeOnTheScreen();
  },
);
