import { useEffect, useState } from 'react';
import { useDevice } from '../../device/DeviceContext';
import type { Files } from '../../device/files';
import {
  ensureLocalUri,
  fetchMediaUrl,
  findLocalUri,
  type FileReference,
} from '../../services/media/download';
import { getMediaKind } from '../../services/media/fileTypes';
import type { ProgressOptions } from '../../services/media/transfer';

export interface MediaSource {
  /** Null while it is resolved, and after an error. */
  uri: string | null;
  error: unknown;
  /** The progress of a document's download. */
  fraction: number;
}

type SourceFile = FileReference & { url?: string };

async function resolveUri(
  files: Files,
  file: SourceFile,
  options: ProgressOptions,
): Promise<string> {
  const kind = getMediaKind(file.contentType);
  if (kind === 'document') {
    return ensureLocalUri(files, file, options);
  }
  const localUri = await findLocalUri(files, file);
  return (
    localUri ??
    fetchMediaUrl(file.id, options.signal).catch((error: unknown) => {
      // The image view may still have it in its cache, whose key omits the signature.
      if (kind === 'image' && file.url) {
        return file.url;
      }
      throw error;
    })
  );
}

/** Prefers a copy on the device. Without one, a document is downloaded and the rest is streamed. */
export function useMediaSource(file: SourceFile): MediaSource {
  const { files } = useDevice();
  const [source, setSource] = useState<MediaSource>({
    uri: null,
    error: null,
    fraction: 0,
  });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    function updateSource(values: Partial<MediaSource>): void {
      if (!signal.aborted) {
        setSource(previous => ({ ...previous, ...values }));
      }
    }
    resolveUri(files, file, {
      signal,
      onProgress: fraction => updateSource({ fraction }),
    }).then(
      uri => updateSource({ uri }),
      (error: unknown) => updateSource({ error }),
    );
    return () => controller.abort();
  }, [files, file]);

  return source;
}
