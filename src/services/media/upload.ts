import type { DeviceServices } from '../../device';
import type { LocalFile } from '../../device/files';
import { isConnectionError } from '../api/ApiError';
import { api, getAuthorizationHeaders } from '../api/client';
import type { Schemas } from '../api/types';
import type { Media } from './fileTypes';
import { checkFileSize } from './limits';
import { runTransfer, type ProgressOptions } from './transfer';

/** Also the largest multipart upload, because iOS builds a multipart body in memory. */
export const CHUNK_BYTES = 4 * 1024 * 1024;
const PROCESSING_POLL_INTERVAL_MS = 400;
const PROCESSING_POLL_COUNT = 25;

type UploadStatus = Schemas['UploadResponse'];

export interface UploadOptions extends ProgressOptions {
  /** A call with the ID of an earlier call continues from the last byte that the server stored. */
  uploadId?: string;
}

function sendMultipart(
  { apiUrl, files }: DeviceServices,
  file: LocalFile,
  { onProgress, signal }: ProgressOptions,
): Promise<Media> {
  return runTransfer(
    controls =>
      files.uploadMultipart({
        ...controls,
        url: `${apiUrl}/media`,
        headers: getAuthorizationHeaders(),
        file,
      }),
    {
      signal,
      onProgress: byteCount =>
        onProgress?.(Math.min(byteCount / file.sizeBytes, 1)),
    },
  );
}

function sendChunk(
  { apiUrl, files }: DeviceServices,
  file: LocalFile,
  { id, receivedBytes: start }: UploadStatus,
  { onProgress, signal }: ProgressOptions,
): Promise<UploadStatus> {
  onProgress?.(start / file.sizeBytes);
  return runTransfer(
    controls =>
      files.uploadChunk({
        ...controls,
        url: `${apiUrl}/uploads/${id}?offset=${start}`,
        headers: getAuthorizationHeaders(),
        uri: file.uri,
        start,
        end: Math.min(start + CHUNK_BYTES, file.sizeBytes),
      }),
    {
      signal,
      onProgress: byteCount =>
        onProgress?.((start + byteCount) / file.sizeBytes),
    },
  );
}

async function sendChunks(
  device: DeviceServices,
  file: LocalFile,
  { uploadId = device.generateId(), ...options }: UploadOptions,
): Promise<Media> {
  const fetchStatus = (): Promise<UploadStatus> =>
    api.post('/uploads', {
      body: {
        id: uploadId,
        fileName: file.name,
        contentType: file.contentType,
        sizeBytes: file.sizeBytes,
      },
      signal: options.signal,
    });

  let status = await fetchStatus();
  while (!status.media) {
    const offset = status.receivedBytes;
    try {
      status = await sendChunk(device, file, status, options);
    } catch (error) {
      if (!isConnectionError(error)) {
        throw error;
      }
      // A broken connection is not a failure while each attempt still stores more bytes.
      status = await fetchStatus();
      if (!status.media && status.receivedBytes <= offset) {
        throw error;
      }
    }
  }
  return status.media;
}

/** An image that is still queued after the last poll is usable: it appears once processed. */
async function waitUntilProcessed(
  uploaded: Media,
  signal?: AbortSignal,
): Promise<Media> {
  let media = uploaded;
  for (
    let pollIndex = 0;
    pollIndex < PROCESSING_POLL_COUNT && media.state !== 'ready';
    pollIndex += 1
  ) {
    await new Promise<void>(resolve =>
      setTimeout(resolve, PROCESSING_POLL_INTERVAL_MS),
    );
    media = await api.get('/media/{id}', { path: { id: media.id }, signal });
  }
  return media;
}

/** Rejects with `ApiError`, unless `signal` aborted it. */
export async function uploadMedia(
  device: DeviceServices,
  file: LocalFile,
  options: UploadOptions = {},
): Promise<Media> {
  checkFileSize(file);
  const isResumable =
    options.uploadId !== undefined || file.sizeBytes > CHUNK_BYTES;
  const send = isResumable ? sendChunks : sendMultipart;
  return waitUntilProcessed(await send(device, file, options), options.signal);
}
