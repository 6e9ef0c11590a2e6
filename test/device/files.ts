import { jest } from '@jest/globals';
import type { Files, LocalFile } from '../../src/device/files';

const STORED_FILE_SIZE = 1024;

export function createLocalFile(overrides: Partial<LocalFile> = {}): LocalFile {
  const name = overrides.name ?? 'photo.jpg';
  return {
    uri: `file:///cache/${name}`,
    name,
    contentType: 'image/jpeg',
    sizeBytes: STORED_FILE_SIZE,
    ...overrides,
  };
}

function getStoreUri(key: string): string {
  return `file:///store/${key}`;
}

/** Uploads reject, as on a network failure, until a test gives them a result. */
export function createFakeFiles() {
  const sizesByKey = new Map<string, number>();
  const rejectUpload = () =>
    Promise.reject(new Error('The test set no upload result.'));
  return {
    sizesByKey,
    uploadChunk: jest.fn<Files['uploadChunk']>(rejectUpload),
    uploadMultipart: jest.fn<Files['uploadMultipart']>(rejectUpload),
    download: jest.fn<Files['download']>(async ({ key, onProgress }) => {
      onProgress?.(STORED_FILE_SIZE);
      sizesByKey.set(key, STORED_FILE_SIZE);
      return { status: 200, body: '' };
    }),
    store: jest.fn<Files['store']>(async (_uri, key) => {
      sizesByKey.set(key, STORED_FILE_SIZE);
      return getStoreUri(key);
    }),
    getUri: async (key: string) =>
      sizesByKey.has(key) ? getStoreUri(key) : null,
    list: async () =>
      [...sizesByKey].map(([key, sizeBytes]) => ({ key, sizeBytes })),
    async remove(key: string) {
      sizesByKey.delete(key);
    },
    clear: async () => sizesByKey.clear(),
    openInSystemViewer: jest.fn<Files['openInSystemViewer']>(async () => {}),
  };
}
