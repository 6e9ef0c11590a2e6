import type { Page } from '@playwright/test';
import { createCourse, createTeacher } from './support/accounts';
import {
  expect,
  findText,
  launchApp,
  openCourse,
  pressButton,
  setAirplaneMode,
  stallRequests,
  test,
} from './support/app';
import { createLesson, findPlanRows } from './support/lessons';

const LESSON_TEXT = 'Parabola — kvadrat funksiyaning grafigi.';
const FILE_TEXT = 'Uyga vazifa: 12-mashq';

async function saveLessonOffline(page: Page) {
  const teacher = await createTeacher();
  const unopenedCourse = await createCourse(teacher, 'Geometriya');
  await createLesson(teacher, unopenedCourse, {
    title: 'Medianalar',
    body: 'Matn',
  });
  const course = await createCourse(teacher);
  const lesson = await createLesson(teacher, course, {
    title: 'Parabola',
    body: LESSON_TEXT,
  });
  const form = new FormData();
  form.append(
    'file',
    new Blob([FILE_TEXT], { type: 'text/plain' }),
    'Vazifa.txt',
  );
  const media = await teacher.request('POST', '/media', form);
  await teacher.request('POST', `/courses/${course.id}/materials`, {
    kind: 'file',
    lessonId: lesson.id,
    mediaId: media.id,
  });
  await launchApp(page, teacher);
  await openCourse(page, course.title);
  await page.getByRole('switch', { name: 'Oflayn saqlash: Parabola' }).click();
  await expect(findText(page, /1 tasi oflayn saqlangan/)).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  return { teacher, lesson };
}

async function restartInAirplaneMode(page: Page) {
  await setAirplaneMode(page, true);
  await page.reload();
}

async function openLesson(
  page: Page,
  courseTitle: string,
  lessonTitle: string,
) {
  await openCourse(page, courseTitle);
  await findPlanRows(page, lessonTitle).click();
}

test('acceptance check 7: a saved lesson opens in airplane mode, and Edit shows the offline message', async ({
  page,
}) => {
  await saveLessonOffline(page);

  await restartInAirplaneMode(page);
  await openLesson(page, 'Algebra', 'Parabola');
  await expect(findText(page, LESSON_TEXT)).toBeVisible();
  await pressButton(page, 'Tahrirlash');

  await expect(page.getByRole('status')).toHaveText('Siz oflaynsiz');
  await expect(page.getByLabel('Dars matni')).toHaveCount(0);
});

test('the file of a saved lesson opens in airplane mode', async ({ page }) => {
  await saveLessonOffline(page);

  await restartInAirplaneMode(page);
  await openLesson(page, 'Algebra', 'Parabola');
  await pressButton(page, /^Vazifa/);

  const openedText = await page.waitForFunction(`
    window.deviceActions[0] && fetch(window.deviceActions[0].uri).then(response => response.text())`);
  expect(await openedText.jsonValue()).toBe(FILE_TEXT);
});

test('a course that was never opened has its plan, and its lesson says that it is not saved', async ({
  page,
}) => {
  await saveLessonOffline(page);

  await restartInAirplaneMode(page);
  await openLesson(page, 'Geometriya', 'Medianalar');

  await expect(findText(page, 'Bu dars oflayn saqlanmagan')).toBeVisible();
});

test('on Wi-Fi without internet a saved lesson shows before any request has timed out', async ({
  page,
}) => {
  await saveLessonOffline(page);
  await stallRequests(page);

  await page.reload();
  await openLesson(page, 'Algebra', 'Parabola');

  await expect(findText(page, LESSON_TEXT)).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
});

test('a saved copy follows an edit from another device without being opened', async ({
  page,
}) => {
  const { teacher, lesson } = await saveLessonOffline(page);
  await teacher.request('PUT', `/lessons/${lesson.id}`, {
    title: 'Parabola',
    body: 'Yangi matn',
    version: 1,
  });
  await page.reload();
  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('Yangi matn'),
  );

  await restartInAirplaneMode(page);
  await openLesson(page, 'Algebra', 'Parabola');

  await expect(findText(page, 'Yangi matn')).toBeVisible();
});
