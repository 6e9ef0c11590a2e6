import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { addCourse } from '../../../test/api/handlers/courses';
import {
  addMaterial,
  getMediaUrl,
  SHARE_URL,
} from '../../../test/api/handlers/materials';
import { apiServer } from '../../../test/api/server';
import { chooseMenuAction, renderMaterialsTab } from '../../../test/materials';

const VIDEO = { fileName: 'dars.mp4', contentType: 'video/mp4' };
const SPREADSHEET = { fileName: 'baholar.csv', contentType: 'text/csv' };

let courseId: string;
beforeEach(() => {
  courseId = addCourse().id;
});

async function openMaterial() {
  const session = await renderMaterialsTab(courseId);
  await pressButton(/^Algebra darsligi/);
  return session;
}

it('shows an error instead of an empty list when loading fails', async () => {
  apiServer.fail('get', '/courses/{id}/materials');

  await renderMaterialsTab(courseId);

  expect(
    await screen.findByText('Materiallarni yuklab boʻlmadi'),
  ).toBeVisible();
});

it('blocks adding while offline', async () => {
  const session = await renderMaterialsTab(courseId);
  await screen.findByText('Hali materiallar yoʻq');
  await act(async () => session.device.connectivity.setConnected(false));

  await pressButton('Material qoʻshish');

  expect(screen.getByRole('status')).toHaveTextContent('Siz oflaynsiz');
});

it('filters a long list by title', async () => {
  Array.from({ length: 9 }, () => addMaterial(courseId));
  addMaterial(courseId, { title: 'Oʻquv reja' });
  const { user } = await renderMaterialsTab(courseId);

  await user.paste(await screen.findByLabelText('Material qidirish'), "o'quv");

  expect(screen.getAllByRole('button', { name: /^Amallar/ })).toHaveLength(1);
});

it('renames a material', async () => {
  addMaterial(courseId);
  const session = await renderMaterialsTab(courseId);
  await chooseMenuAction('Nomini oʻzgartirish');

  await session.user.paste(await screen.findByLabelText('Nomi'), ' Yangi nom ');
  await pressButton('Saqlash');

  expect(
    await screen.findByRole('button', { name: 'Amallar: Yangi nom' }),
  ).toBeVisible();
});

it('keeps the typed name and shows the cause when renaming fails', async () => {
  addMaterial(courseId);
  apiServer.fail('put', '/materials/{id}');
  const session = await renderMaterialsTab(courseId);
  await chooseMenuAction('Nomini oʻzgartirish');

  await session.user.paste(await screen.findByLabelText('Nomi'), 'Yangi nom');
  await pressButton('Saqlash');

  expect(await screen.findByText(/Serverda xatolik/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Nomi')).toHaveDisplayValue('Yangi nom');
});

it('deletes a material after confirmation', async () => {
  addMaterial(courseId);
  await renderMaterialsTab(courseId);
  await chooseMenuAction('Oʻchirish');
  await screen.findByText('Material oʻchirilsinmi?');

  await pressButton('Oʻchirish');

  expect(await screen.findByText('Hali materiallar yoʻq')).toBeVisible();
});

it('shares an uploaded video by its signed link', async () => {
  addMaterial(courseId, VIDEO);
  const session = await renderMaterialsTab(courseId);

  await chooseMenuAction(/^Ulashish/);

  await waitFor(() =>
    expect(session.device.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining(SHARE_URL),
    ),
  );
});

it('streams a video from a newly signed URL', async () => {
  const { mediaId } = addMaterial(courseId, VIDEO);

  await openMaterial();

  expect(await screen.findByTestId('native-video')).toHaveProp(
    'uri',
    getMediaUrl(mediaId!),
  );
});

it('offers another app when the player fails', async () => {
  addMaterial(courseId, VIDEO);
  await openMaterial();

  fireEvent(await screen.findByTestId('native-video'), 'error');

  expect(await screen.findByText('Boshqa ilovada ochish')).toBeVisible();
});

it("opens other files in the system's viewer", async () => {
  addMaterial(courseId, SPREADSHEET);

  const { device } = await openMaterial();

  await waitFor(() =>
    expect(device.files.openInSystemViewer).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'baholar.csv', contentType: 'text/csv' }),
    ),
  );
});

it('says when no installed app opens a file', async () => {
  addMaterial(courseId, SPREADSHEET);
  const session = await renderMaterialsTab(courseId);
  session.device.files.openInSystemViewer.mockRejectedValue(
    new Error('No app.'),
  );

  await pressButton(/^Algebra darsligi/);

  expect(await screen.findByText(/ochadigan ilova yoʻq/)).toBeVisible();
});
