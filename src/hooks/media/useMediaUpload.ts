import { useCallback, useEffect, useRef, useState } from 'react';
import { useDevice } from '../../device/DeviceContext';
import type { LocalFile } from '../../device/files';
import { showErrorToast } from '../../i18n/errors';
import type { Media } from '../../services/media/fileTypes';
import { uploadMedia } from '../../services/media/upload';

export interface MediaUpload {
  /** Resolves to null if it is cancelled or replaced, or if it fails, which a toast reports. */
  upload(file: LocalFile): Promise<Media | null>;
  /** From 0 to 1, or null while nothing is being sent. */
  progress: number | null;
  cancel(): void;
}

/** One upload at a time, which ends with its screen. Materials use the upload queue instead. */
export function useMediaUpload(): MediaUpload {
  const device = useDevice();
  const [progress, setProgress] = useState<number | null>(null);
  const activeController = useRef<AbortController | null>(null);

  const cancel = useCallback(() => {
    activeController.current?.abort();
    setProgress(null);
  }, []);
  useEffect(() => cancel, [cancel]);

  async function upload(file: LocalFile): Promise<Media | null> {
    cancel();
    activeController.current = new AbortController();
    const { signal } = activeController.current;
    setProgress(0);
    const media = await uploadMedia(device, file, {
      signal,
      onProgress: fraction => !signal.aborted && setProgress(fraction),
    }).catch((error: unknown) => {
      if (!signal.aborted) {
        showErrorToast(error);
      }
      return null;
    });
    if (signal.aborted) {
      return null;
    }
    setProgress(null);
    return media;
  }

  return { upload, progress, cancel };
}
