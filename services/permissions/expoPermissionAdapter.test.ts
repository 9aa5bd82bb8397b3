import { Camera } from 'expo-camera';
import { getForegroundPermissionsAsync } from 'expo-location';

import { createExpoPermissions } from './expoPermissionAdapter';

jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-location', () => ({ getForegroundPermissionsAsync: jest.fn() }));
jest.mock('../receiver/bluetoothPermissionAdapter', () => ({}));

it.each([
  [{ granted: true, android: { accuracy: 'fine' } }, 'granted'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the location response %j as %s', async (response, expected) => {
  getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await createExpoPermissions().getStatus('location')).toBe(expected);
});

it('reports a refused prompt as denied even when Android could ask again', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await createExpoPermissions().requestPermission('camera')).toBe('denied');
});
