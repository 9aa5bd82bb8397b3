import type { SecureStorage } from '@/services/secureStorage/secureStorage';

export interface FakeSecureStorage extends SecureStorage {
  items: Map<string, string>;
}

export function createFakeSecureStorage(): FakeSecureStorage {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
}
