import { setItemAsync } from 'expo-secure-store';

import { createExpoSecureStorage } from './expoSecureStorageAdapter';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

it('stores a token so that it is readable while locked and excluded from backups', async () => {
  await createExpoSecureStorage().setItem('accessToken', 'token');

  expect(setItemAsync).toHaveBeenCalledWith('accessToken', 'token', { keychainAccessible: 1 });
});
