import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { addCourse } from '../../../test/api/handlers/courses';
import {
  addMaterial,
  getMediaUrl,
  removeMaterial,
} from '../../../test/api/handlers/materials';
import { apiServer } from '../../../test/api/server';
import {
  chooseMenuAction,
  openMaterialsTab,
  renderMaterialsTab,
} from '../../../test/materials';
import { restartApp } from '../../../test/renderApp';
import type { Material } from '../../hooks/queries/materials';
import { saveOfflineMaterials } from '../../store/offlineFiles';

let material: Material;
beforeEach(() => {
  material = addMaterial(addCourse().id);
});

async function saveMaterial() {
  const session = await renderMaterialsTab(material.courseId);
  await chooseMenuAction('Oflayn saqlash');
  await screen.findByLabelText('Oflayn saqlangan');
  return session;
}

it('downloads through a newly signed URL', async () => {
  const { device } = await saveMaterial();

  expect(device.files.download.mock.lastCall?.[0].url).toBe(
    getMediaUrl(material.mediaId!),
  );
});

it('opens a saved material after a restart without the server', async () => {
  const { device } = await saveMaterial();
  apiServer.disconnect();
  await restartApp(device);
  await openMaterialsTab(material.courseId);

  await pressButton(/^Algebra darsligi/);

  expect((await screen.findByTestId('native-pdf')).props.uri).toMatch(/^file:/);
});

it('says that a material was not saved when it is opened offline', async () => {
  const session = await renderMaterialsTab(material.courseId);
  await screen.findByText(material.title);
  await act(async () => session.device.connectivity.setConnected(false));

  await pressButton(/^Algebra darsligi/);

  expect(await screen.findByText('Fayl oflayn saqlanmagan')).toBeVisible();
});

it('frees the space when the copy is removed', async () => {
  const session = await saveMaterial();

  await chooseMenuAction('Oflayn nusxani oʻchirish');

  await waitFor(() => expect(session.device.files.sizesByKey.size).toBe(0));
});

it('keeps a file that a saved lesson also lists', async () => {
  const session = await saveMaterial();
  await act(async () => saveOfflineMaterials('lesson:1', [material]));

  await chooseMenuAction('Oflayn nusxani oʻchirish');
  await pressButton(/^Amallar: /);

  await screen.findByText('Nomini oʻzgartirish');
  expect(session.device.files.sizesByKey.size).toBe(1);
});

it("replaces an owner's files when its materials change", async () => {
  const { device } = await renderMaterialsTab(material.courseId);
  const replacement = addMaterial(material.courseId);
  await act(async () => saveOfflineMaterials('lesson:1', [material]));
  await waitFor(() => expect(device.files.sizesByKey.size).toBe(1));

  await act(async () => saveOfflineMaterials('lesson:1', [replacement]));

  await waitFor(() =>
    expect([...device.files.sizesByKey.keys()]).toEqual([
      expect.stringContaining(replacement.mediaId!),
    ]),
  );
});

it('frees the space of a material deleted on another device', async () => {
  const { device } = await saveMaterial();
  removeMaterial(material.id);

  await restartApp(device);
  await openMaterialsTab(material.courseId);

  await waitFor(() => expect(device.files.sizesByKey.size).toBe(0));
});

it("says when the phone's storage is full", async () => {
  const session = await renderMaterialsTab(material.courseId);
  session.device.files.download.mockRejectedValue(
    new Error('write failed: ENOSPC (No space left on device)'),
  );

  await chooseMenuAction('Oflayn saqlash');

  expect(await screen.findByText(/Telefonda joy yetarli emas/)).toBeVisible();
});

it('repeats a failed download when the connection returns', async () => {
  const session = await renderMaterialsTab(material.courseId);
  const { connectivity, files } = session.device;
  files.download.mockRejectedValueOnce(new Error('The connection was reset.'));
  await chooseMenuAction('Oflayn saqlash');
  await screen.findByText(/^Oflayn saqlanmadi/);

  await act(async () => connectivity.setConnected(false));
  await act(async () => connectivity.setConnected(true));

  expect(await screen.findByLabelText('Oflayn saqlangan')).toBeVisible();
});
