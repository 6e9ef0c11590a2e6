/** Replaces react-native-blob-util in tests of the native adapters. It follows iOS, the stricter platform. */
import { jest } from '@jest/globals';

export const contentsByPath = new Map<string, string>();

function readContent(path: string): string {
  const content = contentsByPath.get(path);
  if (content === undefined) {
    throw new Error(`No such file: ${path}`);
  }
  return content;
}

function listPaths(directory: string): string[] {
  return [...contentsByPath.keys()].filter(
    path => path === directory || path.startsWith(`${directory}/`),
  );
}

function listNames(directory: string): string[] {
  return listPaths(directory).map(path => path.slice(directory.length + 1));
}

/** Returns a request that stays pending until the test settles it. */
export function createTask() {
  let respond!: (status: number, body?: string) => void;
  let fail!: (error: Error) => void;
  const promise = new Promise((resolve, reject) => {
    respond = (status, body = '') =>
      resolve({ info: () => ({ status }), text: () => body });
    fail = reject;
  });
  return Object.assign(promise, {
    respond,
    fail,
    progress: jest.fn(),
    uploadProgress: jest.fn(),
    cancel: jest.fn(() => fail(new Error('canceled'))),
  });
}

export default {
  fetch: jest.fn(),
  config: jest.fn(),
  wrap: (path: string) => `wrapped:${path}`,
  ios: { openDocument: jest.fn() },
  fs: {
    dirs: { CacheDir: '/app/Caches', DocumentDir: '/app/Documents' },
    mkdir: async () => {},
    exists: async (path: string) => listPaths(path).length > 0,
    ls: async (directory: string) => listNames(directory),
    lstat: async (directory: string) =>
      listNames(directory).map(filename => ({
        filename,
        size: String(readContent(`${directory}/${filename}`).length),
      })),
    stat: async (path: string) => ({ size: String(readContent(path).length) }),
    readFile: async (path: string) => readContent(path),
    unlink: async (target: string) =>
      listPaths(target).forEach(path => contentsByPath.delete(path)),
    cp: async (source: string, destination: string) =>
      contentsByPath.set(destination, readContent(source)),
    slice: async (
      source: string,
      destination: string,
      start: number,
      end: number,
    ) => contentsByPath.set(destination, readContent(source).slice(start, end)),
    async mv(source: string, destination: string) {
      if (contentsByPath.has(destination)) {
        throw new Error(`File exists: ${destination}`);
      }
      contentsByPath.set(destination, readContent(source));
      contentsByPath.delete(source);
    },
  },
};
