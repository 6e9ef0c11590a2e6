import { createHash } from 'node:crypto';
import type { Page } from '@playwright/test';
import {
  createCourse,
  createStudent,
  createTeacher,
  openAccount,
  SEEDED_TEACHER_EMAILS,
} from './support/accounts';
import {
  expect,
  findText,
  launchApp,
  openCourse,
  pressButton,
  setAirplaneMode,
  test,
} from './support/app';
import { createLesson, findPlanRows } from './support/lessons';
import {
  buildPdf,
  buildVideo,
  createFileMaterial,
  findRow,
  isChunkUrl,
  listMaterials,
  pickFiles,
} from './support/materials';

const CHUNK_BYTES = 4 * 1024 * 1024;

function getChecksum(content: Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}

async function fetchChecksum(url: string): Promise<string> {
  return getChecksum(new Uint8Array(await (await fetch(url)).arrayBuffer()));
}

async function createLessonInCourse() {
  const teacher = await createTeacher();
  const course = await createCourse(teacher);
  const lesson = await createLesson(teacher, course, { title: 'Parabola' });
  return { teacher, course, lesson };
}

async function openLesson(page: Page): Promise<void> {
  await openCourse(page, 'Algebra');
  await findPlanRows(page, 'Parabola').click();
}

async function submitLink(page: Page, url: string): Promise<void> {
  await pressButton(page, 'Video yoki fayl qoʻshish');
  await findRow(page, 'Video havolasi').click();
  await page.getByLabel('Havola', { exact: true }).fill(url);
  await page.getByLabel('Nomi (ixtiyoriy)').fill('Videodars');
  await pressButton(page, 'Havolani qoʻshish');
}

test('an upload cut off midway resumes after a restart to an identical checksum', async ({
  page,
}) => {
  const { teacher, course } = await createLessonInCourse();
  const video = buildVideo('Урок 1.mp4', 10_000_000);
  const cutOffset = CHUNK_BYTES + 1_234_567;
  const offsets: number[] = [];
  let isConnectionBroken = true;
  await page.route(isChunkUrl, async route => {
    const { searchParams } = new URL(route.request().url());
    const offset = Number(searchParams.get('offset'));
    if (!isConnectionBroken) {
      offsets.push(offset);
    } else if (offset > 0) {
      await route.fetch({
        postData: video.buffer.subarray(offset, cutOffset),
      });
      return route.abort('connectionreset');
    }
    return route.continue();
  });
  await launchApp(page, teacher);
  await openLesson(page);
  await pressButton(page, 'Video yoki fayl qoʻshish');
  await pickFiles(page, findRow(page, 'Galereyadan video'), video);
  await expect(findText(page, /^Yuklanmadi/)).toBeVisible();

  isConnectionBroken = false;
  await page.reload();
  await openLesson(page);
  await pressButton(page, 'Qayta urinish');

  await expect(findRow(page, 'Урок 1')).toBeVisible();
  const [material] = await listMaterials(
    teacher,
    `/courses/${course.id}/materials`,
  );
  expect(offsets[0]).toBe(cutOffset);
  expect(await fetchChecksum(material!.url)).toBe(getChecksum(video.buffer));
});

test("a picked textbook reaches the course's student", async ({ page }) => {
  const { teacher, course } = await createLessonInCourse();
  const student = await createStudent(course);
  const book = buildPdf('Алгебра, 9 класс.pdf');
  await launchApp(page, teacher);
  await openCourse(page, 'Algebra', 'Materiallar');

  await pressButton(page, 'Material qoʻshish');
  await pickFiles(page, findRow(page, 'Darslik'), book);

  await expect(findRow(page, 'Алгебра, 9 класс')).toBeVisible();
  const [material] = await listMaterials(
    student,
    `/student/courses/${course.id}/materials`,
  );
  expect(material).toMatchObject({ kind: 'textbook', fileName: book.name });
  expect(await fetchChecksum(material!.url)).toBe(getChecksum(book.buffer));
});

test('a video added to an unsaved lesson appears in its editor', async ({
  page,
}) => {
  const teacher = await createTeacher();
  await createCourse(teacher);
  await launchApp(page, teacher);
  await openCourse(page, 'Algebra');
  await pressButton(page, 'Dars qoʻshish');
  await page.getByLabel('Dars nomi').fill('Parabola');

  await pressButton(page, 'Video yoki fayl qoʻshish');
  await pickFiles(
    page,
    findRow(page, 'Galereyadan video'),
    buildVideo('Kirish.mp4'),
  );

  await expect(findRow(page, 'Kirish')).toBeVisible();
});

test('an uploaded video can seek', async ({ page }) => {
  const { teacher, course } = await createLessonInCourse();
  await createFileMaterial(teacher, course, buildVideo('Kirish.mp4'));
  await launchApp(page, teacher);
  await openCourse(page, 'Algebra', 'Materiallar');

  await findRow(page, 'Kirish').click();

  await expect
    .poll(() =>
      page.locator('video').evaluate((video: HTMLVideoElement) => {
        const { seekable } = video;
        return seekable.length > 0 ? seekable.end(0) : 0;
      }),
    )
    .toBe(8);
});

test('a shared video downloads without a session', async ({ page }) => {
  const { teacher, course } = await createLessonInCourse();
  const video = buildVideo('Kirish.mp4');
  await createFileMaterial(teacher, course, video);
  await launchApp(page, teacher);
  await openCourse(page, 'Algebra', 'Materiallar');

  await pressButton(page, 'Amallar: Kirish');
  await findRow(page, 'Ulashish').click();

  const action = await page.waitForFunction(() => window.deviceActions[0]);
  const { text } = (await action.jsonValue()) as { text: string };
  expect(await fetchChecksum(/http\S+/.exec(text)![0])).toBe(
    getChecksum(video.buffer),
  );
});

for (const [link, expectedUrl] of [
  [
    '  youtu.be/aB3_dE6-gH9?t=5 ',
    'https://www.youtube.com/embed/aB3_dE6-gH9?playsinline=1&rel=0&start=5',
  ],
  ['https://example.com/урок', `https://example.com/${encodeURI('урок')}`],
] as const) {
  test(`the link "${link}" plays in the web view`, async ({ page }) => {
    const { teacher } = await createLessonInCourse();
    await page.route(/^https:/, route =>
      route.fulfill({ contentType: 'text/html', body: 'Player' }),
    );
    await launchApp(page, teacher);
    await openLesson(page);

    await submitLink(page, link);
    await findRow(page, 'Videodars').click();

    await expect(page.locator('iframe')).toHaveAttribute('src', expectedUrl);
  });
}

test('a file: link is refused at its field', async ({ page }) => {
  const { teacher } = await createLessonInCourse();
  await launchApp(page, teacher);
  await openLesson(page);

  await submitLink(page, 'file:///sdcard/dars.mp4');

  await expect(page.getByRole('alert')).toContainText('https://');
});

test('a saved video plays after a cold start in airplane mode', async ({
  page,
}) => {
  const { teacher, course, lesson } = await createLessonInCourse();
  await createFileMaterial(teacher, course, buildVideo('Kirish.mp4'), {
    kind: 'video_upload',
    lessonId: lesson.id,
  });
  await launchApp(page, teacher);
  await openLesson(page);
  await pressButton(page, 'Amallar: Kirish');
  await pressButton(page, 'Oflayn saqlash');
  await expect(findRow(page, 'Kirish.*Oflayn saqlangan')).toBeVisible();

  await setAirplaneMode(page, true);
  await page.reload();
  await openCourse(page, 'Algebra', 'Materiallar');
  await findRow(page, 'Kirish').click();

  await expect(page.locator('video')).toHaveAttribute('src', /^blob:/);
  await expect(page.locator('video')).toHaveJSProperty('duration', 8);
});

test('a double tap zooms a picture', async ({ page }) => {
  await launchApp(page, await openAccount('teacher', SEEDED_TEACHER_EMAILS.uz));
  await openCourse(page, 'Algebra, 9-A', 'Materiallar');
  await findRow(page, 'Parabola grafigi').click();
  const picture = page.getByAltText('Parabola grafigi');

  await picture.dblclick({ delay: 30 });

  await expect
    .poll(async () => (await picture.boundingBox())?.width)
    .toBe(2.5 * 390);
});
