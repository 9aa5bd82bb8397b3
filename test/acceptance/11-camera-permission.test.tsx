import { act, screen } from '@testing-library/react-native';

import { pressButton, renderSignedInApp } from '../support/appActions';
import { createTestDevice } from '../support/createTestDevice';
import { startReport } from '../support/reportActions';

async function openCameraWithoutPermission() {
  const device = await createTestDevice();
  device.services.permissions.statuses.camera = 'denied';
  await renderSignedInApp(device);
  await startReport();
  await pressButton('Take photo');
  return device.services;
}

it('explains why the camera is needed', async () => {
  await openCameraWithoutPermission();

  expect(await screen.findByText(/^Undersight needs the camera/)).toBeOnTheScreen();
});

it('opens the system settings', async () => {
  const { permissions } = await openCameraWithoutPermission();

  await pressButton('Open settings');

  expect(permissions.openSettingsCount).toBe(1);
});

it('shows the camera when the user returns with the permission', async () => {
  const { permissions, system } = await openCameraWithoutPermission();

  permissions.statuses.camera = 'granted';
  await act(async () => system.setForeground(true));

  expect(await screen.findByRole('button', { name: 'Shutter' })).toBeEnabled();
});
