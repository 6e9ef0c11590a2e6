import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { addCourse } from '../../../test/api/handlers/courses';
import { acceptChunks } from '../../../test/api/handlers/materials';
import { apiServer } from '../../../test/api/server';
import {
  createFakeDevice,
  createLocalFile,
  type FakeDevice,
} from '../../../test/device';
import {
  addTextbooks,
  openMaterialsTab,
  renderMaterialsTab,
} from '../../../test/materials';
import { renderApp, restartApp } from '../../../test/renderApp';
import { navigationRef } from '../../navigation/navigationRef';

const BOOK = createLocalFile({
  name: 'Геометрия.pdf',
  contentType: 'application/pdf',
  sizeBytes: 10_000,
});

let courseId: string;
beforeEach(() => {
  courseId = addCourse().id;
});

function findBookMaterial() {
  return screen.findByRole('button', { name: 'Amallar: Геометрия' });
}

function stallChunksAt(device: FakeDevice, byteCount: number) {
  device.files.uploadChunk.mockImplementation(({ signal, onProgress }) => {
    onProgress?.(byteCount);
    return new Promise((_, reject) =>
      signal?.addEventListener('abort', reject),
    );
  });
}

async function startStalledUpload() {
  const session = await renderMaterialsTab(courseId);
  stallChunksAt(session.device, 6200);
  await addTextbooks(session, BOOK);
  await screen.findByText(/Yuklanmoqda/);
  return session;
}

it('lists an uploaded textbook under its section', async () => {
  const session = await renderMaterialsTab(courseId);
  acceptChunks(session.device);

  await addTextbooks(session, BOOK);

  await findBookMaterial();
  expect(screen.getByText('Darsliklar')).toBeVisible();
});

it('removes its copy of the file after the upload', async () => {
  const session = await renderMaterialsTab(courseId);
  acceptChunks(session.device);

  await addTextbooks(session, BOOK);

  await findBookMaterial();
  await waitFor(() => expect(session.device.files.sizesByKey.size).toBe(0));
});

it('shows the progress of an upload', async () => {
  await startStalledUpload();

  expect(await screen.findByText(/Yuklanmoqda: 62%/)).toBeVisible();
});

it('keeps uploading after the teacher leaves the course', async () => {
  const { device } = await startStalledUpload();

  await act(async () => navigationRef.goBack());

  expect(device.files.uploadChunk.mock.lastCall?.[0].signal?.aborted).toBe(
    false,
  );
});

it('continues a running upload after a restart', async () => {
  const { device } = await startStalledUpload();
  acceptChunks(device);

  await restartApp(device);
  await openMaterialsTab(courseId);

  expect(await findBookMaterial()).toBeVisible();
});

it('retries a failed upload from the last stored byte after a restart', async () => {
  const firstSession = await renderMaterialsTab(courseId);
  const { device } = firstSession;
  acceptChunks(device, 4321);
  await addTextbooks(firstSession, BOOK);
  await screen.findByText(/^Yuklanmadi/);
  acceptChunks(device);
  await restartApp(device);
  await openMaterialsTab(courseId);

  await pressButton('Qayta urinish');

  await findBookMaterial();
  expect(device.files.uploadChunk.mock.lastCall?.[0].start).toBe(4321);
});

it('discards a cancelled upload on the device and the server', async () => {
  const session = await startStalledUpload();

  await pressButton('Yuklashni bekor qilish: Геометрия');
  await pressButton('Yuklashni bekor qilish');

  await waitFor(() =>
    expect(apiServer.getRequestBodies('delete', '/uploads/{id}')).toHaveLength(
      1,
    ),
  );
  expect(session.device.files.sizesByKey.size).toBe(0);
});

it('removes a stored file that is in no upload at launch', async () => {
  const device = createFakeDevice();
  device.files.sizesByKey.set('upload-media-1.mp4', 1024);

  await renderApp({ device });

  await waitFor(() => expect(device.files.sizesByKey.size).toBe(0));
});

it('names a file over the limit and uploads the others', async () => {
  const session = await renderMaterialsTab(courseId);
  acceptChunks(session.device);
  const atlas = { ...BOOK, name: 'Atlas.pdf', sizeBytes: 201 * 1024 * 1024 };

  await addTextbooks(session, atlas, BOOK);

  expect(
    await screen.findByText('Atlas.pdf: Fayl 200 MB dan katta'),
  ).toBeVisible();
  expect(await findBookMaterial()).toBeVisible();
});

it("says when the server's disk is full", async () => {
  apiServer.fail('post', '/uploads', { status: 507, code: 'storage_full' });
  const session = await renderMaterialsTab(courseId);

  await addTextbooks(session, BOOK);

  expect(await screen.findByText(/Serverda joy qolmadi/)).toBeVisible();
});
