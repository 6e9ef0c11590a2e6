import type { Page } from '@playwright/test';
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
import { chooseFile, formatHemisBank } from './support/questionBanks';
import { publishTest, ROOTS_QUESTION, submitTest } from './support/submissions';

async function arrangeCourse() {
  const teacher = await createTeacher();
  const course = await createCourse(teacher);
  const fetchNewestTest = async () => {
    const { items } = await teacher.request<Schemas['CourseTestPage']>(
      'GET',
      `/courses/${course.id}/tests`,
    );
    return teacher.request<Schemas['CourseTestResponse']>(
      'GET',
      `/tests/${items[0]!.id}`,
    );
  };
  const openTests = async (page: Page) => {
    await launchApp(page, teacher);
    await openCourse(page, course.title, 'Testlar');
  };
  return { teacher, course, fetchNewestTest, openTests };
}

function findInput(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

async function writeQuestion(page: Page) {
  await pressButton(page, 'Savol qoʻshish');
  await findInput(page, 'Savol matni').fill('7 × 8');
  await findInput(page, '1-variant').fill('54');
  await findInput(page, '2-variant').fill('56');
  await page.getByRole('radio', { name: '2-variant toʻgʻri' }).click();
}

async function openEditorOfPublished(page: Page, actionName: string) {
  await pressButton(page, /^Kvadrat tenglamalar/);
  await pressButton(page, 'Test amallari');
  await pressButton(page, actionName);
}

test('a written test is published', async ({ page }) => {
  const { openTests, fetchNewestTest } = await arrangeCourse();
  await openTests(page);
  await pressButton(page, 'Test yaratish');
  await findInput(page, 'Test nomi').fill('Koʻpaytirish');
  await writeQuestion(page);
  await findInput(page, 'Ball').fill('7,5');

  await pressButton(page, 'Eʼlon qilish');

  await expect(findText(page, 'Test eʼlon qilindi')).toBeVisible();
  expect(await fetchNewestTest()).toMatchObject({
    title: 'Koʻpaytirish',
    phase: 'open',
    questions: [
      { text: '7 × 8', options: ['54', '56'], correct: [1], points: 7.5 },
    ],
  });
});

test('an imported file is published with its correct answers', async ({
  page,
}) => {
  const { openTests, fetchNewestTest } = await arrangeCourse();
  await openTests(page);
  await pressButton(page, 'Savollarni import qilish');
  await chooseFile(page, /Fayl tanlash/, 'Kvadratlar.txt', formatHemisBank(30));
  await pressButton(page, '30 ta savolni qoʻshish');

  await pressButton(page, 'Eʼlon qilish');

  await expect(findText(page, 'Test eʼlon qilindi')).toBeVisible();
  const { title, questions } = await fetchNewestTest();
  expect(title).toBe('Kvadratlar');
  expect(questions.map(({ options, correct }) => options[correct[0]!])).toEqual(
    Array.from({ length: 30 }, (_, index) => String((index + 1) ** 2)),
  );
});

test('unsaved edits survive a reload', async ({ page }) => {
  const { course, openTests } = await arrangeCourse();
  await openTests(page);
  await pressButton(page, 'Test yaratish');
  await writeQuestion(page);
  await findInput(page, 'Test nomi').fill('Koʻpaytirish');
  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('Koʻpaytirish'),
  );

  await page.reload();
  await openCourse(page, course.title, 'Testlar');
  await pressButton(page, 'Davom etish');

  await expect(findInput(page, 'Test nomi')).toHaveValue('Koʻpaytirish');
  await expect(
    page.getByRole('button', { name: /7 × 8.*Bitta javob/ }),
  ).toBeVisible();
});

test('Publish scrolls to the first faulty question of a long test', async ({
  page,
}) => {
  const { teacher, course, openTests } = await arrangeCourse();
  const questions = Array.from({ length: 1000 }, (_, index) => ({
    ...ROOTS_QUESTION,
    text: `Misol ${index + 1}`,
    correct: index < 749 ? [0] : [],
  }));
  await teacher.request('POST', `/courses/${course.id}/tests`, {
    title: 'Yakuniy',
    questions,
  });
  await openTests(page);
  await pressButton(page, /^Yakuniy/);

  await pressButton(page, 'Eʼlon qilish');

  await expect(findInput(page, 'Savol matni')).toHaveValue('Misol 750');
  await expect(findInput(page, 'Savol matni')).toBeInViewport();
});

test('acceptance check 6: a test with a submission is read-only and offers Duplicate', async ({
  page,
}) => {
  const { teacher, course, openTests } = await arrangeCourse();
  await submitTest(
    await createStudent(course),
    await publishTest(teacher, course),
    [[0, 2]],
  );
  await openTests(page);

  await openEditorOfPublished(page, 'Savollarni koʻrish');

  await expect(findText(page, ROOTS_QUESTION.text)).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await pressButton(page, 'Nusxa olish');
  await expect(findInput(page, 'Test nomi')).toHaveValue(
    'Kvadrat tenglamalar (nusxa)',
  );
});

test('edits overtaken by the first attempt are saved as a copy', async ({
  page,
}) => {
  const { teacher, course, openTests, fetchNewestTest } = await arrangeCourse();
  const published = await publishTest(teacher, course);
  await openTests(page);
  await openEditorOfPublished(page, 'Testni tahrirlash');
  await writeQuestion(page);
  const student = await createStudent(course);
  await student.request('POST', `/student/tests/${published.id}/attempt`);

  await pressButton(page, 'Saqlash');
  await pressButton(page, 'Nusxasini saqlash');

  await expect(findText(page, 'Qoralama saqlandi')).toBeVisible();
  expect(await fetchNewestTest()).toMatchObject({
    status: 'draft',
    questionCount: 2,
  });
});

test.describe('in Tashkent', () => {
  test.use({ timezoneId: 'Asia/Tashkent' });

  test('a closing time of 16:00 is shown as 16:00 and stored as 11:00 UTC', async ({
    page,
  }) => {
    const { openTests, fetchNewestTest } = await arrangeCourse();
    await openTests(page);
    await pressButton(page, 'Test yaratish');
    await findInput(page, 'Test nomi').fill('Nazorat');
    await pressButton(page, /^Yopilish/);
    await pressButton(page, /^Sana/);
    await page.locator('input[type=date]').fill('2090-01-14');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Vaqt/ })
      .click();
    await page.locator('input[type=time]').fill('16:00');
    await pressButton(page, 'Tayyor');

    await pressButton(page, 'Qoralamani saqlash');

    await expect(findText(page, 'Qoralama saqlandi')).toBeVisible();
    await expect(
      page.getByRole('button', { name: /^Yopilish.*16:00/ }),
    ).toBeVisible();
    expect((await fetchNewestTest()).closesAt).toBe('2090-01-14T11:00:00Z');
  });
});
