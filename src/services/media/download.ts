import type { Files } from '../../device/files';
import { isOnline } from '../../store/connection';
import { ApiError } from '../api/ApiError';
import { api } from '../api/client';
import { getFileKey, type FilePurpose, type Media } from './fileTypes';
import { runTransfer, type ProgressOptions } from './transfer';

/** A file without its signed URL, which would have expired by the time it is read. */
export type FileReference = Pick<
  Media,
  'id' | 'fileName' | 'contentType' | 'sizeBytes'
>;

/** Returns a newly signed URL, so that one from a cached response is never relied on. */
export async function fetchMediaUrl(
  id: string,
  signal?: AbortSignal,
): Promise<string> {
  if (!isOnline()) {
    throw new ApiError({
      code: 'offline',
      message: `Media ${id} is not stored on the device.`,
    });
  }
  return (await api.get('/media/{id}', { path: { id }, signal })).url;
}

export async function findLocalUri(
  files: Files,
  file: FileReference,
): Promise<string | null> {
  return (
    (await files.getUri(getFileKey('offline', file))) ??
    files.getUri(getFileKey('temporary', file))
  );
}

export async function downloadFile(
  files: Files,
  file: FileReference,
  purpose: FilePurpose,
  { onProgress, signal }: ProgressOptions = {},
): Promise<void> {
  const url = await fetchMediaUrl(file.id, signal);
  await runTransfer(
    controls =>
      files.download({ ...controls, url, key: getFileKey(purpose, file) }),
    {
      signal,
      onProgress: byteCount =>
        onProgress?.(Math.min(byteCount / file.sizeBytes, 1)),
    },
  );
}

/** Resolves to the URI of a copy on the device, downloading a temporary one if there is none. */
export async function ensureLocalUri(
  files: Files,
  file: FileReference,
  options?: ProgressOptions,
): Promise<string> {
  const storedUri = await findLocalUri(files, file);
  if (storedUri) {
    return storedUri;
  }
  await downloadFile(files, file, 'temporary', options);
  const uri = await findLocalUri(files, file);
  if (!uri) {
    throw new Error(`Media ${file.id} is missing after its download.`);
  }
  return uri;
}
