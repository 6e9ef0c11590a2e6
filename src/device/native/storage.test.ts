import { storage } from './storage';

const mockRows = new Map();

jest.mock('@react-native-async-storage/async-storage', () => {
  function readRow(key) {
    const bytes = mockRows.get(key);
    if (bytes?.length > 2_000_000) {
      throw new Error('Row too big to fit into CursorWindow.');
    }
    return bytes?.toString() ?? null;
  }
  function checkKeyCount(keys) {
    if (keys.length > 999) {
      throw new Error('Too many SQL variables.');
    }
    return keys;
  }
  return {
    createAsyncStorage: () => ({
      getItem: async key => readRow(key),
      getMany: async keys =>
        Object.fromEntries(checkKeyCount(keys).map(key => [key, readRow(key)])),
      getAllKeys: async () => [...mockRows.keys()],
      setMany: async entries =>
        Object.entries(entries).forEach(([key, value]) =>
          mockRows.set(key, Buffer.from(value)),
        ),
      removeMany: async keys =>
        checkKeyCount(keys).forEach(key => mockRows.delete(key)),
    }),
  };
});

const LONG_VALUE = '№'.repeat(1_500_000);

beforeEach(() => mockRows.clear());

it.each([
  ['is empty', ''],
  ['exceeds a row', LONG_VALUE],
  ['fills its chunks exactly', 'я'.repeat(1_200_000)],
  ['has a surrogate pair at a chunk boundary', `a${'📚'.repeat(400_000)}`],
])('reads back a value that %s', async (_description, value) => {
  await storage.setItem('draft', value);

  // A failing `toBe` would print the whole value.
  expect((await storage.getItem('draft')) === value).toBe(true);
});

it('reads a short value that replaced a long one', async () => {
  await storage.setItem('draft', LONG_VALUE);
  await storage.setItem('draft', 'short');

  expect(await storage.getItem('draft')).toBe('short');
});

it('lists a long value under one key', async () => {
  await storage.setItem('draft', LONG_VALUE);

  expect(await storage.getAllKeys()).toEqual(['draft']);
});

it('removes every row of a long value', async () => {
  await storage.setItem('draft', LONG_VALUE);

  await storage.removeItem('draft');

  expect([...mockRows.keys()]).toEqual([]);
});

it('reads more keys than one statement takes', async () => {
  const keys = Array.from({ length: 2000 }, (_, index) => `query-${index}`);
  await Promise.all(keys.map(key => storage.setItem(key, key)));

  expect(Object.values(await storage.getMany(keys))).toEqual(keys);
});
