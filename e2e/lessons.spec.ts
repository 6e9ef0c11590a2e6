import type { Page } from '@playwright/test';
import { createCourse, createTeacher } from './support/accounts';
import {
  expect,
  findText,
  launchApp,
  openCourse,
  pressButton,
  test,
} from './support/app';
import { createLesson, findPlanRows, startDrag } from './support/lessons';

const TITLES = ['Funksiya', 'Parabola', 'Tengsizlik'];

async function openPlan(page: Page, titles = TITLES) {
  const teacher = await createTeacher();
  const course = await createCourse(teacher);
  const lessons = [];
  for (const title of titles) {
    lessons.push(
      await createLesson(teacher, course, { title, body: 'Dastlabki matn' }),
    );
  }
  await launchApp(page, teacher);
  await openCourse(page, course.title);
  await expect(findPlanRows(page)).toHaveCount(titles.length);
  return { teacher, course, lessonUrl: `/lessons/${lessons[0]?.id}` };
}

async function openEditor(page: Page) {
  await findPlanRows(page, 'Funksiya').click();
  await pressButton(page, 'Tahrirlash');
}

function expectOrder(page: Page, titles: string[]) {
  return expect(findPlanRows(page)).toContainText(titles);
}

async function dragThirdLessonToTop(page: Page) {
  await startDrag(page, page.getByLabel('3-darsni koʻchirish'), -165);
  await page.mouse.up();
}

test('acceptance check 3: a lesson dragged to the top stays there after a restart', async ({
  page,
}) => {
  const { teacher, course } = await openPlan(page);
  const orderResponse = page.waitForResponse(/lesson-order/);

  await dragThirdLessonToTop(page);
  await orderResponse;
  await page.reload();
  await openCourse(page, course.title);

  await expectOrder(page, ['Tengsizlik', 'Funksiya', 'Parabola']);
  expect(
    await teacher.request('GET', `/courses/${course.id}/lessons`),
  ).toMatchObject({
    items: [
      { title: 'Tengsizlik', position: 0 },
      { title: 'Funksiya', position: 1 },
      { title: 'Parabola', position: 2 },
    ],
  });
});

test('a drag over a stale plan is refused and shows the current plan', async ({
  page,
}) => {
  const { teacher, course } = await openPlan(page);
  await page.waitForLoadState('networkidle');
  await createLesson(teacher, course, { title: 'Progressiya' });

  await dragThirdLessonToTop(page);

  await expect(findText(page, /Reja boshqa qurilmada oʻzgargan/)).toBeVisible();
  await expectOrder(page, [...TITLES, 'Progressiya']);
});

test('a tap on the drag handle offers Move down', async ({ page }) => {
  await openPlan(page);

  await pressButton(page, '1-darsni koʻchirish');
  await pressButton(page, 'Pastga koʻchirish');

  await expectOrder(page, ['Parabola', 'Funksiya', 'Tengsizlik']);
});

test('a long press on a row starts its drag', async ({ page }) => {
  await openPlan(page);
  const row = findPlanRows(page, 'Funksiya');
  const box = (await row.boundingBox())!;

  await startDrag(page, row, 0);
  await expect.poll(() => row.boundingBox()).not.toEqual(box);
  await page.mouse.move(box.x + box.width / 2, box.y + box.height + 45, {
    steps: 25,
  });
  await page.mouse.up();

  await expectOrder(page, ['Parabola', 'Funksiya', 'Tengsizlik']);
});

test('a row released in place does not react to the next touch', async ({
  page,
}) => {
  await openPlan(page);
  await startDrag(page, page.getByLabel('3-darsni koʻchirish'), -20);
  await page.mouse.up();
  await pressButton(page, 'Yopish');

  await openEditor(page);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a row dragged onto the tab bar scrolls a long plan to its end', async ({
  page,
}) => {
  const titles = Array.from({ length: 14 }, (_, index) => `Mavzu ${index}`);
  await openPlan(page, titles);

  await startDrag(
    page,
    page.getByLabel('1-darsni koʻchirish', { exact: true }),
    590,
  );
  const getTop = async (title: string) =>
    (await findPlanRows(page, title).boundingBox())!.y;
  await expect
    .poll(async () => (await getTop('Mavzu 0')) - (await getTop('Mavzu 13')))
    .toBeGreaterThan(50);
  await page.mouse.up();

  await expect(findPlanRows(page).last()).toContainText('Mavzu 0');
});

test('a new lesson with topics, a date and a video link appears in the plan', async ({
  page,
}) => {
  await openPlan(page, []);
  await pressButton(page, 'Dars qoʻshish');
  await page.getByLabel('Dars nomi').fill('Funksiya');
  await page.getByRole('textbox', { name: '1-mavzu' }).fill('Grafik');
  await pressButton(page, 'Video yoki fayl qoʻshish');
  await pressButton(page, /Video havola/);
  await page
    .getByRole('dialog')
    .getByRole('textbox')
    .first()
    .fill('https://example.com/video');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Havolani qoʻshish', exact: true })
    .click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByRole('textbox', { name: '2-mavzu' }).fill('Nollar');
  await pressButton(page, /Sana va vaqt/);
  await pressButton(page, /^Sana \d/);
  await page.getByLabel('Sana', { exact: true }).fill('2031-03-20');
  await pressButton(page, 'Tayyor');

  await pressButton(page, 'Saqlash');

  await expect(findPlanRows(page)).toContainText([
    /Funksiya2031-yil\s20-mar.*2\smavzu\s·\s1\svideo/,
  ]);
});

test('unsaved text survives an app kill', async ({ page }) => {
  const { course } = await openPlan(page);
  await openEditor(page);
  await page.getByLabel('Dars matni').fill('Saqlanmagan matn');
  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('Saqlanmagan matn'),
  );

  await page.reload();
  await openCourse(page, course.title);
  await openEditor(page);

  await expect(page.getByLabel('Dars matni')).toHaveValue('Saqlanmagan matn');
});

test('a save over an edit from another device keeps the chosen parts of both', async ({
  page,
}) => {
  const { teacher, lessonUrl } = await openPlan(page);
  await openEditor(page);
  await page.getByLabel('Dars matni').fill('Telefondagi matn');
  await teacher.request('PUT', lessonUrl, {
    title: 'Planshetdagi nom',
    body: 'Planshetdagi matn',
    version: 1,
  });

  await pressButton(page, 'Saqlash');
  await expect(
    page.getByRole('radio', { name: 'Planshetdagi matn' }),
  ).toBeVisible();
  await pressButton(page, 'Tanlanganlarni saqlash');

  await expect(
    page.getByRole('heading', { name: 'Planshetdagi nom' }),
  ).toBeVisible();
  expect(await teacher.request('GET', lessonUrl)).toMatchObject({
    title: 'Planshetdagi nom',
    body: 'Telefondagi matn',
  });
});

test('a duplicated lesson appears in the plan of the chosen course', async ({
  page,
}) => {
  const teacher = await createTeacher();
  const course = await createCourse(teacher, 'Algebra, 9-A');
  await createCourse(teacher, 'Algebra, 9-B');
  await createLesson(teacher, course, { title: 'Parabola' });
  await launchApp(page, teacher);
  await openCourse(page, 'Algebra, 9-A');
  await findText(page, 'Parabola').click();

  await pressButton(page, 'Dars menyusi');
  await pressButton(page, 'Boshqa kursga nusxa olish');
  await pressButton(page, 'Algebra, 9-B');
  await expect(findText(page, /rejasiga qoʻshildi/)).toBeVisible();
  await pressButton(page, 'Orqaga');
  await pressButton(page, 'Orqaga');
  await openCourse(page, 'Algebra, 9-B');

  await expect(findText(page, 'Parabola')).toBeVisible();
});
