import { acceptChunks, buildMedia } from '../../../test/api/handlers/materials';
import { apiServer } from '../../../test/api/server';
import { createFakeDevice, createLocalFile } from '../../../test/device';
import { useSession } from '../../store/session';
import { configureApi } from '../api/client';
import { CHUNK_BYTES, uploadMedia } from './upload';

const MEBIBYTE = 1024 * 1024;
const VIDEO = createLocalFile({
  name: 'dars.mp4',
  contentType: 'video/mp4',
  sizeBytes: 2.5 * CHUNK_BYTES,
});

let device = createFakeDevice();

beforeEach(() => {
  device = createFakeDevice();
  configureApi(device.apiUrl);
});
afterEach(() => jest.useRealTimers());

function answerMultipart(status: number, body: unknown) {
  device.files.uploadMultipart.mockResolvedValue({
    status,
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
}

function getChunkStarts() {
  return device.files.uploadChunk.mock.calls.map(([{ start }]) => start);
}

it('sends a small file in one multipart request', async () => {
  const media = buildMedia();
  answerMultipart(201, media);

  expect(await uploadMedia(device, createLocalFile())).toEqual(media);
});

it('sends a large file in chunks', async () => {
  acceptChunks(device);

  await uploadMedia(device, VIDEO);

  expect(getChunkStarts()).toEqual([0, CHUNK_BYTES, 2 * CHUNK_BYTES]);
});

it('continues after a broken connection until an attempt stores nothing', async () => {
  acceptChunks(device, 1000);

  await expect(uploadMedia(device, VIDEO)).rejects.toMatchObject({
    code: 'network',
  });
  expect(getChunkStarts()).toEqual([0, 1000]);
});

it.each([
  ['video/mp4', 2048 * MEBIBYTE + 1, 'video_too_large'],
  ['application/pdf', 200 * MEBIBYTE + 1, 'document_too_large'],
  ['image/heic', 20 * MEBIBYTE + 1, 'image_too_large'],
  ['application/pdf', 0, 'empty_file'],
])('refuses %s of %d bytes unsent', async (contentType, sizeBytes, code) => {
  const file = createLocalFile({ contentType, sizeBytes });

  await expect(uploadMedia(device, file)).rejects.toMatchObject({ code });
  expect(apiServer.getRequestBodies('post', '/uploads')).toEqual([]);
});

it('applies the document limit to a DjVu textbook', async () => {
  acceptChunks(device);
  const file = createLocalFile({
    contentType: 'image/vnd.djvu',
    sizeBytes: 21 * MEBIBYTE,
  });

  expect((await uploadMedia(device, file)).kind).toBe('document');
});

it('resolves once the server has processed an image', async () => {
  answerMultipart(201, buildMedia({ state: 'processing' }));

  expect((await uploadMedia(device, createLocalFile())).state).toBe('ready');
});

it("reports a proxy's refusal, whose body is HTML", async () => {
  answerMultipart(413, '<html>Too large</html>');

  await expect(uploadMedia(device, createLocalFile())).rejects.toMatchObject({
    code: 'too_large',
  });
});

it('ends the session on status 401', async () => {
  useSession.setState({ token: 'revoked' });
  answerMultipart(401, { code: 'unauthorized', message: 'Revoked.' });

  await uploadMedia(device, createLocalFile()).catch(() => undefined);

  expect(useSession.getState().token).toBeNull();
});

it('times out a transfer that makes no progress', async () => {
  jest.useFakeTimers();
  device.files.uploadMultipart.mockImplementation(
    ({ signal }) =>
      new Promise((_, reject) => signal?.addEventListener('abort', reject)),
  );

  const result = uploadMedia(device, createLocalFile()).catch(error => error);
  jest.advanceTimersByTime(60_000);

  expect(await result).toMatchObject({ code: 'timeout' });
});
