/** AsyncStorage without Android's limits: a long value is stored as several rows. */
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storage';

/** Android reads a row of at most 2 MB, and a UTF-16 code unit takes up to 3 bytes. */
const CHUNK_LENGTH = 600_000;
/** Before Android 12, an SQLite statement takes at most 999 parameters. */
const BATCH_SIZE = 900;
const CHUNK_SUFFIX = /#chunk-\d+$/;

const database = createAsyncStorage('darsxona');

function getChunkKey(key: string, index: number): string {
  return index === 0 ? key : `${key}#chunk-${index}`;
}

/** Only the last chunk is shorter than `CHUNK_LENGTH`. No chunk ends inside a surrogate pair. */
function splitValue(value: string): string[] {
  if (value.length < CHUNK_LENGTH) {
    return [value];
  }
  const isPairSplit = (value.codePointAt(CHUNK_LENGTH - 1) ?? 0) > 0xffff;
  const end = CHUNK_LENGTH + Number(isPairSplit);
  return [value.slice(0, end), ...splitValue(value.slice(end))];
}

async function joinChunks(
  key: string,
  chunk: string | null,
  index = 0,
): Promise<string | null> {
  if (chunk === null || chunk.length < CHUNK_LENGTH) {
    return chunk;
  }
  const nextChunk = await database.getItem(getChunkKey(key, index + 1));
  const remainder = await joinChunks(key, nextChunk, index + 1);
  return remainder === null ? null : chunk + remainder;
}

function splitKeys(keys: string[]): string[][] {
  return Array.from(
    { length: Math.ceil(keys.length / BATCH_SIZE) },
    (_, index) => keys.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

async function removeRows(keys: string[]): Promise<void> {
  await Promise.all(splitKeys(keys).map(batch => database.removeMany(batch)));
}

async function removeOrphanedChunks(): Promise<void> {
  const keys = new Set(await database.getAllKeys());
  await removeRows(
    [...keys].filter(key => !keys.has(key.replace(CHUNK_SUFFIX, ''))),
  );
}

export const storage: KeyValueStorage = {
  getItem: async key => joinChunks(key, await database.getItem(key)),

  async getMany(keys) {
    const values: Record<string, string | null> = {};
    for (const batch of splitKeys(keys)) {
      for (const [key, chunk] of Object.entries(
        await database.getMany(batch),
      )) {
        values[key] = await joinChunks(key, chunk);
      }
    }
    return values;
  },

  getAllKeys: async () =>
    (await database.getAllKeys()).filter(key => !CHUNK_SUFFIX.test(key)),

  setItem: (key, value) =>
    database.setMany(
      Object.fromEntries(
        splitValue(value).map((chunk, index) => [
          getChunkKey(key, index),
          chunk,
        ]),
      ),
    ),

  removeItem: key => storage.removeMany([key]),

  async removeMany(keys) {
    await removeRows(keys);
    await removeOrphanedChunks();
  },
};
