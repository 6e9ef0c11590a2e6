import type { LocalFile } from '../../device/files';
import { ApiError } from '../api/ApiError';
import { getMediaKind, type Media } from './fileTypes';

const MEBIBYTE = 1024 * 1024;
const SIZE_LIMITS: Record<Media['kind'], number> = {
  image: 20 * MEBIBYTE,
  video: 2048 * MEBIBYTE,
  audio: 200 * MEBIBYTE,
  document: 200 * MEBIBYTE,
};

/** Throws the `ApiError` that the server would answer, before any byte is sent. */
export function checkFileSize({ contentType, sizeBytes }: LocalFile): void {
  const kind = getMediaKind(contentType);
  if (sizeBytes === 0 || sizeBytes > SIZE_LIMITS[kind]) {
    throw new ApiError({
      code: sizeBytes === 0 ? 'empty_file' : `${kind}_too_large`,
      message: `sizeBytes is ${sizeBytes}; expected 1 to ${SIZE_LIMITS[kind]}.`,
    });
  }
}
