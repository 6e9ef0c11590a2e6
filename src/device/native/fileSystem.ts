import { uuid } from 'expo-modules-core';
import BlobUtil from 'react-native-blob-util';
import type { LocalFile } from '../files';
import { convertUriToPath } from './uris';

const { fs } = BlobUtil;

/** A file name holds 255 bytes, and a Cyrillic letter takes two. */
const MAX_FILE_NAME_LENGTH = 120;

export async function ensureDirectory(path: string): Promise<string> {
  await fs.mkdir(path).catch(async (error: unknown) => {
    if (!(await fs.isDir(path))) {
      throw error;
    }
  });
  return path;
}

export async function removeIfPresent(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

export async function emptyDirectory(path: string): Promise<void> {
  const names = await fs.ls(await ensureDirectory(path));
  await Promise.all(names.map(name => removeIfPresent(`${path}/${name}`)));
}

export function createTemporaryPath(extension = ''): string {
  return `${fs.dirs.CacheDir}/${uuid.v4()}${extension}`;
}

export async function getFileSize(path: string): Promise<number> {
  return Number((await fs.stat(path)).size);
}

/** Returns a single path segment that keeps the extension of `name`. */
export function sanitizeFileName(name: string): string {
  const safeName = name.replace(/[\\/:*?"<>|\r\n]/g, '_');
  return Array.from(safeName).slice(-MAX_FILE_NAME_LENGTH).join('');
}

/** Another app shows the name that a file has on disk. Resolves to the path of the copy. */
export async function createNamedCopy(
  file: Pick<LocalFile, 'uri' | 'name'>,
): Promise<string> {
  const directory = await ensureDirectory(createTemporaryPath());
  const path = `${directory}/${sanitizeFileName(file.name)}`;
  await fs.cp(convertUriToPath(file.uri), path);
  return path;
}
