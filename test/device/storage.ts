import type { KeyValueStorage, SecureStorage } from '../../src/device/storage';

export function createFakeSecureStorage(): SecureStorage {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async removeToken() {
      storedToken = null;
    },
  };
}

export function createFakeStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    getAllKeys: async () => [...values.keys()],
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
}
