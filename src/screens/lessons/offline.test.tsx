import { act, screen, waitFor } from '@testing-library/react-native';
import { addCourse } from '../../../test/api/handlers/courses';
import { addLesson, removeLesson } from '../../../test/api/handlers/lessons';
import { addMaterial } from '../../../test/api/handlers/materials';
import { apiServer } from '../../../test/api/server';
import type { FakeDevice } from '../../../test/device';
import { openScreen, renderApp, restartApp } from '../../../test/renderApp';
import { readSavedLesson } from '../../store/savedLessons';

const LESSON_TEXT = 'Parabola — kvadrat funksiyaning grafigi.';
const YEAR_MS = 365 * 24 * 3600 * 1000;

const findToggle = () =>
  screen.findByRole('switch', { name: 'Oflayn saqlash' });
const getFileCount = (device: FakeDevice) => device.files.sizesByKey.size;

async function openLesson() {
  const courseId = addCourse().id;
  const lesson = addLesson(courseId, {
    body: LESSON_TEXT,
    materials: [addMaterial(courseId)],
  });
  const params = { courseId, lessonId: lesson.id };
  const app = await renderApp();
  await openScreen('Lesson', params);
  await screen.findByText(LESSON_TEXT);
  return { ...app, lesson, params };
}

async function saveLesson() {
  const scene = await openLesson();
  await scene.user.press(await findToggle());
  await screen.findByText('Shu telefonda saqlangan');
  return scene;
}

afterEach(() => jest.restoreAllMocks());

it('opens a saved lesson a year later without the server', async () => {
  const { device, params } = await saveLesson();
  apiServer.disconnect();
  jest
    .spyOn(Date, 'now')
    .mockImplementation(() => new Date().getTime() + YEAR_MS);

  await restartApp(device);
  await openScreen('Lesson', params);

  expect(await screen.findByText(LESSON_TEXT)).toBeVisible();
});

it('says that a lesson was not saved when the server is unreachable', async () => {
  const { device, params } = await openLesson();
  apiServer.disconnect();

  await restartApp(device);
  await openScreen('Lesson', params);

  expect(await screen.findByText('Bu dars oflayn saqlanmagan')).toBeVisible();
});

it('shows the progress of a download', async () => {
  const { device, user } = await openLesson();
  device.files.download.mockImplementation(({ onProgress }) => {
    onProgress?.(256);
    return new Promise(() => {});
  });

  await user.press(await findToggle());

  expect(
    await screen.findByRole('progressbar', { name: 'Saqlanmoqda · 25%' }),
  ).toBeVisible();
});

it('completes a failed download on Retry', async () => {
  const { device, user } = await openLesson();
  device.files.download.mockResolvedValueOnce({ status: 500, body: '' });
  await user.press(await findToggle());

  // The file's own row has a second Retry button.
  const [lessonRetryButton] = await screen.findAllByRole('button', {
    name: 'Qayta urinish',
  });

  await user.press(lessonRetryButton!);

  expect(await screen.findByText('Shu telefonda saqlangan')).toBeVisible();
});

it('turns the toggle back off if the text cannot be fetched', async () => {
  const { user } = await openLesson();
  apiServer.fail('get', '/lessons/{id}');

  await user.press(await findToggle());

  await screen.findByText(/Serverda xatolik/);
  expect(await findToggle()).not.toBeChecked();
});

it('frees the text and the files when the toggle is turned off', async () => {
  const { device, user, lesson } = await saveLesson();

  await user.press(await findToggle());

  await waitFor(() => expect(getFileCount(device)).toBe(0));
  expect(await readSavedLesson(lesson.id)).toBeNull();
});

it('asks before removing a copy while offline', async () => {
  const { device, user } = await saveLesson();
  await act(async () => device.connectivity.setConnected(false));

  await user.press(await findToggle());

  expect(
    await screen.findByText('Saqlangan nusxa oʻchirilsinmi?'),
  ).toBeVisible();
});

it('downloads a file that another device added', async () => {
  const { device, lesson } = await saveLesson();
  lesson.materials.push(addMaterial(lesson.courseId));
  lesson.materialsVersion += 1;

  await restartApp(device);

  await waitFor(() => expect(getFileCount(device)).toBe(2));
});

it('removes the copy of a lesson that another device deleted', async () => {
  const { device, lesson } = await saveLesson();
  removeLesson(lesson.id);
  apiServer.fail('get', '/lessons/{id}', { status: 404, code: 'not_found' });

  await restartApp(device);

  await waitFor(() => expect(getFileCount(device)).toBe(0));
});

it('keeps the copy when its refresh fails', async () => {
  const { device, lesson, params } = await saveLesson();
  lesson.version += 1;
  apiServer.fail('get', '/lessons/{id}');

  await restartApp(device);
  await openScreen('Lesson', params);

  await screen.findByText('Maʼlumotlar yangilanmadi');
  expect(screen.getByText(LESSON_TEXT)).toBeVisible();
});
