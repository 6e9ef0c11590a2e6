import type { Schemas } from '../src/services/api/types';
import { createCourse, createStudent, createTeacher } from './support/accounts';
import {
  expect,
  findText,
  launchApp,
  openCourse,
  pressButton,
  test,
} from './support/app';

test('acceptance check 2: a profile with no courses sees the empty state with a create button', async ({
  page,
}) => {
  await launchApp(page, await createTeacher());

  await expect(findText(page, 'Birinchi kursingizni yarating')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Kurs yaratish' }),
  ).toBeEnabled();
});

test('a course created with a cover shows it in the list', async ({ page }) => {
  await launchApp(page, await createTeacher());
  await pressButton(page, 'Kurs yaratish');
  await page.getByLabel('Kurs nomi').fill('Geometriya');
  await pressButton(page, 'Muqova qoʻshish');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Galereyadan tanlash');
  const buffer = await page.screenshot();
  await (
    await fileChooser
  ).setFiles({ name: 'cover.png', mimeType: 'image/png', buffer });
  await expect(findText(page, 'Muqovani almashtirish')).toBeVisible();

  await pressButton(page, 'Saqlash');
  await expect(findText(page, 'Rejada hali dars yoʻq')).toBeVisible();
  await pressButton(page, 'Orqaga');

  const cover = page.getByRole('button', { name: 'Geometriya' }).locator('img');
  await expect(cover).toHaveJSProperty('naturalWidth', 390);
});

test('a deleted course leaves the list and is archived for its student', async ({
  page,
}) => {
  const teacher = await createTeacher();
  const course = await createCourse(teacher);
  const student = await createStudent(course);
  await launchApp(page, teacher);
  await openCourse(page, course.title);

  await pressButton(page, 'Kurs menyusi');
  await pressButton(page, 'Kursni oʻchirish');
  await page.getByLabel(/deb yozing/).fill(course.title);
  await pressButton(page, 'Oʻchirish');

  await expect(findText(page, 'Birinchi kursingizni yarating')).toBeVisible();
  const { items } = await student.request<Schemas['StudentCoursePage']>(
    'GET',
    '/student/courses',
  );
  expect(items).toMatchObject([{ status: 'archived' }]);
});
