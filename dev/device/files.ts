import axios, { type AxiosProgressEvent, type AxiosRequestConfig } from 'axios';
import type { Files, TransferOptions } from '../../src/device/files';
import { recordAction } from './actionLog';
import { createBlobUri, getBlob } from './blobs';

const FILE_CACHE = 'files';
export const IMAGE_CACHE = 'images';

function getCachePath(key: string): string {
  return `/${encodeURIComponent(key)}`;
}

async function readBlob(key: string): Promise<Blob | undefined> {
  const cache = await caches.open(FILE_CACHE);
  return (await cache.match(getCachePath(key)))?.blob();
}

async function writeBlob(key: string, blob: Blob): Promise<void> {
  const cache = await caches.open(FILE_CACHE);
  await cache.put(getCachePath(key), new Response(blob));
}

async function runTransfer(
  { url, headers, signal, onProgress }: TransferOptions,
  config: AxiosRequestConfig,
): Promise<{ status: number; data: Blob }> {
  const progressOption = config.data
    ? 'onUploadProgress'
    : 'onDownloadProgress';
  return axios.request<Blob>({
    url,
    headers,
    signal,
    responseType: 'blob',
    validateStatus: null,
    [progressOption]: (event: AxiosProgressEvent) => onProgress?.(event.loaded),
    ...config,
  });
}

export const files: Files = {
  async uploadChunk({ uri, start, end, ...options }) {
    const { status, data } = await runTransfer(
      {
        ...options,
        headers: {
          'Content-Type': 'application/octet-stream',
          ...options.headers,
        },
      },
      { method: 'PUT', data: getBlob(uri).slice(start, end) },
    );
    return { status, body: await data.text() };
  },
  async uploadMultipart({ file, ...options }) {
    const form = new FormData();
    form.append(
      'file',
      new File([getBlob(file.uri)], file.name, { type: file.contentType }),
    );
    const { status, data } = await runTransfer(options, {
      method: 'POST',
      data: form,
    });
    return { status, body: await data.text() };
  },
  async download({ key, ...options }) {
    const { status, data } = await runTransfer(options, { method: 'GET' });
    if (status !== 200) {
      return { status, body: await data.text() };
    }
    await writeBlob(key, data);
    return { status, body: '' };
  },
  async store(uri, key) {
    await writeBlob(key, getBlob(uri));
    return uri;
  },
  async getUri(key) {
    const blob = await readBlob(key);
    return blob ? createBlobUri(blob) : null;
  },
  async list() {
    const requests = await (await caches.open(FILE_CACHE)).keys();
    return Promise.all(
      requests.map(async request => {
        const key = decodeURIComponent(new URL(request.url).pathname.slice(1));
        return { key, sizeBytes: (await readBlob(key))?.size ?? 0 };
      }),
    );
  },
  async remove(key) {
    await (await caches.open(FILE_CACHE)).delete(getCachePath(key));
  },
  async clear() {
    await Promise.all([caches.delete(FILE_CACHE), caches.delete(IMAGE_CACHE)]);
  },
  openInSystemViewer: async ({ uri, name, contentType }) =>
    recordAction({ type: 'openFile', uri, name, contentType }),
};
