import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../support/appActions';
import { renderArWithReceiver } from '../support/toolActions';

it("draws elevations below ground against the foot of the receiver's 2 m pole", async () => {
  const { device, user } = await renderArWithReceiver();
  const { gl, receiverTransport } = device.services;
  receiverTransport.setEpoch({ altM: 347.5 });

  await pressButton('2D');
  await user.press(await screen.findByRole('radio', { name: '2D + 3D' }));
  await user.press(await screen.findByRole('switch', { name: 'Below ground' }));

  await waitFor(() => expect(gl.getLayer('Water mains').groundElevationM).toBe(345.5));
});
