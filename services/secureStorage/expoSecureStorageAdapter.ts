import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from './secureStorage';

export function createExpoSecureStorage(): SecureStorage {
  // A refresh can finish while the phone is locked, and a token must not follow a backup.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    getItem: (key) => SecureStore.getItemAsync(key, options),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
    deleteItem: (key) => SecureStore.deleteItemAsync(key, options),
  };
}
