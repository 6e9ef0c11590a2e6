import type { KeyValueStorage, SecureStorage } from '../../src/device/storage';
import { SETTING_PREFIX } from '../settings';

const TOKEN_KEY = 'secure:token';

export const secureStorage: SecureStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async token => localStorage.setItem(TOKEN_KEY, token),
  removeToken: async () => localStorage.removeItem(TOKEN_KEY),
};

export const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  getMany: async keys =>
    Object.fromEntries(keys.map(key => [key, localStorage.getItem(key)])),
  getAllKeys: async () =>
    Object.keys(localStorage).filter(
      key => key !== TOKEN_KEY && !key.startsWith(SETTING_PREFIX),
    ),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  removeMany: async keys => keys.forEach(key => localStorage.removeItem(key)),
};
