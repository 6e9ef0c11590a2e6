import { Image } from 'expo-image';
import { Platform } from 'react-native';
import BlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';
import type { Files, TransferOptions, TransferResult } from '../files';
import {
  createNamedCopy,
  createTemporaryPath,
  emptyDirectory,
  ensureDirectory,
  removeIfPresent,
  sanitizeFileName,
} from './fileSystem';
import { convertPathToUri, convertUriToPath } from './uris';

const { fs } = BlobUtil;

/** AppDelegate.swift and AndroidManifest.xml exclude it from backups. */
const STORE_DIRECTORY = `${fs.dirs.DocumentDir}/store`;

/** On iOS the pickers write to `tmp`, a sibling of `Documents`. */
const TEMPORARY_DIRECTORIES =
  Platform.OS === 'ios'
    ? [fs.dirs.CacheDir, fs.dirs.DocumentDir.replace(/Documents$/, 'tmp')]
    : [fs.dirs.CacheDir];

function getStorePath(key: string): string {
  return `${STORE_DIRECTORY}/${sanitizeFileName(key)}`;
}

async function moveIntoStore(sourcePath: string, key: string): Promise<string> {
  const path = getStorePath(key);
  if (sourcePath !== path) {
    await ensureDirectory(STORE_DIRECTORY);
    // On iOS, mv rejects if the destination exists.
    await removeIfPresent(path);
    await fs.mv(sourcePath, path);
  }
  return convertPathToUri(path);
}

async function runTransfer(
  startTask: () => StatefulPromise<FetchBlobResponse>,
  progressMethod: 'progress' | 'uploadProgress',
  { signal, onProgress }: TransferOptions,
): Promise<FetchBlobResponse> {
  if (signal?.aborted) {
    throw new Error('The transfer was aborted.');
  }
  const task = startTask();
  task[progressMethod]((byteCount: number | string) =>
    onProgress?.(Number(byteCount)),
  );
  const cancelTask = () => task.cancel();
  signal?.addEventListener('abort', cancelTask);
  try {
    return await task;
  } finally {
    signal?.removeEventListener('abort', cancelTask);
  }
}

async function sendUpload(
  options: TransferOptions,
  method: 'PUT' | 'POST',
  contentType: string,
  body: unknown,
): Promise<TransferResult> {
  const headers = { 'Content-Type': contentType, ...options.headers };
  const response = await runTransfer(
    () => BlobUtil.fetch(method, options.url, headers, body),
    'uploadProgress',
    options,
  );
  return { status: response.info().status, body: await response.text() };
}

export const files: Files = {
  async uploadChunk({ uri, start, end, ...options }) {
    const chunkPath = createTemporaryPath();
    try {
      await fs.slice(convertUriToPath(uri), chunkPath, start, end);
      return await sendUpload(
        options,
        'PUT',
        'application/octet-stream',
        BlobUtil.wrap(chunkPath),
      );
    } finally {
      await removeIfPresent(chunkPath);
    }
  },

  async uploadMultipart({ file, ...options }) {
    const path = convertUriToPath(file.uri);
    // For a missing file the library sends an empty part instead of rejecting.
    await fs.stat(path);
    return sendUpload(options, 'POST', 'multipart/form-data', [
      {
        name: 'file',
        // The library writes it into the part's header unescaped.
        filename: file.name.replace(/["\r\n]/g, encodeURIComponent),
        type: file.contentType,
        data: BlobUtil.wrap(path),
      },
    ]);
  },

  async download({ key, ...options }) {
    const path = createTemporaryPath();
    try {
      const response = await runTransfer(
        () =>
          BlobUtil.config({ path }).fetch('GET', options.url, options.headers),
        'progress',
        options,
      );
      const { status } = response.info();
      if (status !== 200) {
        return { status, body: await fs.readFile(path, 'utf8') };
      }
      await moveIntoStore(path, key);
      return { status, body: '' };
    } finally {
      await removeIfPresent(path);
    }
  },

  store: (uri, key) => moveIntoStore(convertUriToPath(uri), key),

  async getUri(key) {
    const path = getStorePath(key);
    return (await fs.exists(path)) ? convertPathToUri(path) : null;
  },

  async list() {
    const entries = await fs.lstat(await ensureDirectory(STORE_DIRECTORY));
    return entries.map(({ filename, size }) => ({
      key: filename,
      sizeBytes: Number(size),
    }));
  },

  remove: key => removeIfPresent(getStorePath(key)),

  async clear() {
    await removeIfPresent(STORE_DIRECTORY);
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    // The system keeps files of its own here, and may refuse to delete them.
    await Promise.allSettled(TEMPORARY_DIRECTORIES.map(emptyDirectory));
  },

  async openInSystemViewer(file) {
    const path = await createNamedCopy(file);
    await (Platform.OS === 'ios'
      ? BlobUtil.ios.openDocument(path)
      : BlobUtil.android.actionViewIntent(path, file.contentType));
  },
};
