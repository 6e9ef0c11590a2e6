import type { LocalFile } from '../../src/device/files';

const blobsByUri = new Map<string, Blob>();

export function createBlobUri(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return uri;
}

/** Returns the blob without reading it, so that a large video stays on disk. */
export function getBlob(uri: string): Blob {
  const blob = blobsByUri.get(uri);
  if (!blob) {
    throw new Error(`No local file has the URI ${uri}.`);
  }
  return blob;
}

export function createLocalFile(file: File): LocalFile {
  return {
    uri: createBlobUri(file),
    name: file.name,
    contentType: file.type || 'application/octet-stream',
    sizeBytes: file.size,
  };
}
