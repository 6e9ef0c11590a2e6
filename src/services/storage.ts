import type { KeyValueStorage } from '../device/storage';

/** Increment it, and migrate the previous version's keys, when a stored shape changes. */
const FORMAT_VERSION = 1;

let backend: KeyValueStorage;

export function configureStorage(storage: KeyValueStorage): void {
  backend = storage;
}

export interface StorageScope {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  entries(): Promise<[key: string, value: string][]>;
  clear(): Promise<void>;
}

function createScope(name: string): StorageScope {
  const prefix = `v${FORMAT_VERSION}:${name}:`;
  const listKeys = async (): Promise<string[]> =>
    (await backend.getAllKeys()).filter(key => key.startsWith(prefix));
  return {
    getItem: key => backend.getItem(prefix + key),
    setItem: (key, value) => backend.setItem(prefix + key, value),
    removeItem: key => backend.removeItem(prefix + key),
    entries: async () =>
      Object.entries(await backend.getMany(await listKeys())).flatMap(
        ([key, value]) =>
          value === null ? [] : [[key.slice(prefix.length), value]],
      ),
    clear: async () => backend.removeMany(await listKeys()),
  };
}

/** Survives sign-out. */
export const deviceStorage = createScope('device');

/** Belongs to the signed-in account, and is cleared on sign-out. */
export const accountStorage = createScope('account');

/** The part of `accountStorage` that holds cached responses. */
export const queryStorage = createScope('account:queries');
