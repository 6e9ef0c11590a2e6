import type { Locator, Page } from '@playwright/test';
import type { Schemas } from '../src/services/api/types';
import { createCourse, createStudent, createTeacher } from './support/accounts';
import {
  expect,
  findText,
  launchApp,
  openCourse,
  openTab,
  pressButton,
  setAirplaneMode,
  test,
} from './support/app';
import { publishTest, ROOTS_QUESTION, submitTest } from './support/submissions';

async function createPublishedTest(values?: Parameters<typeof publishTest>[2]) {
  const teacher = await createTeacher();
  const course = await createCourse(teacher);
  return {
    teacher,
    course,
    courseTest: await publishTest(teacher, course, values),
  };
}

function findRow(page: Page, name: string): Locator {
  return page.getByRole('button', { name });
}

async function openResults(page: Page): Promise<void> {
  await openCourse(page, 'Algebra, 9-A', 'Testlar');
  await findRow(page, 'Kvadrat tenglamalar').first().click();
}

test('acceptance check 4: only the exact set of options scores', async ({
  page,
}) => {
  const { teacher, course, courseTest } = await createPublishedTest();

  const partial = await submitTest(
    await createStudent(course, 'Jasur'),
    courseTest,
    [[0]],
  );
  const exact = await submitTest(
    await createStudent(course, 'Madina'),
    courseTest,
    [[0, 2]],
  );

  expect([partial.autoScore, exact.autoScore]).toEqual([0, 2]);
  await launchApp(page, teacher);
  await openResults(page);
  await expect(findRow(page, 'Jasur')).toContainText('0 / 2');
  await expect(findRow(page, 'Madina')).toContainText('2 / 2');
});

test('acceptance check 5: overriding 7 with 9 raises the rating total by 2', async ({
  page,
}) => {
  const { teacher, course, courseTest } = await createPublishedTest({
    questions: [7, 3].map(points => ({ ...ROOTS_QUESTION, points })),
  });
  await submitTest(await createStudent(course, 'Madina'), courseTest, [
    [0, 2],
    [1],
  ]);
  await launchApp(page, teacher);
  await openCourse(page, course.title, 'Reyting');
  await findRow(page, 'Madina, ball: 7,').click();
  await findRow(page, courseTest.title).click();

  await page.getByRole('textbox', { name: 'Yakuniy ball' }).fill('9');
  await page.getByRole('radio', { name: 'Baho 5' }).click();
  await pressButton(page, 'Saqlash');

  await expect(findRow(page, courseTest.title)).toContainText('9 / 10');
  await pressButton(page, 'Orqaga');
  await expect(
    findRow(page, 'Madina, ball: 9, oʻrtacha baho: 5,0'),
  ).toBeVisible();
});

test('a removed student leaves the open rating', async ({ page }) => {
  const { teacher, course } = await createPublishedTest();
  const student = await createStudent(course, 'Madina');
  await launchApp(page, teacher);
  await openCourse(page, course.title, 'Reyting');
  await expect(findText(page, 'Madina')).toBeVisible();

  await teacher.request(
    'DELETE',
    `/courses/${course.id}/students/${student.id}`,
  );

  await expect(findText(page, 'Reyting hali boʻsh')).toBeVisible();
});

test('a submission appears on the open results screen', async ({ page }) => {
  const { teacher, course, courseTest } = await createPublishedTest();
  const student = await createStudent(course, 'Madina');
  await launchApp(page, teacher);
  await openResults(page);
  await expect(findText(page, 'Topshirilgan ishlar yoʻq')).toBeVisible();

  await submitTest(student, courseTest, [[0, 2]]);

  await expect(findRow(page, 'Tekshirishni boshlash (1)')).toBeVisible();
});

test('each submission is graded in two taps', async ({ page }) => {
  const { teacher, course, courseTest } = await createPublishedTest();
  for (const name of ['Jasur', 'Madina']) {
    await submitTest(await createStudent(course, name), courseTest, [[0, 2]]);
  }
  await launchApp(page, teacher);
  await openResults(page);
  await pressButton(page, 'Tekshirishni boshlash (2)');

  await page.getByRole('radio', { name: 'Baho 4' }).click();
  await pressButton(page, 'Saqlash va keyingisi');
  await expect(findText(page, '2 tadan 2-ish')).toBeVisible();
  await page.getByRole('radio', { name: 'Baho 5' }).click();
  await pressButton(page, 'Saqlash');

  await expect(findRow(page, 'Jasur')).toContainText('Baho 4');
  await expect(findRow(page, 'Madina')).toContainText('Baho 5');
});

test('Close submits the saved answers of an open attempt', async ({ page }) => {
  const { teacher, course, courseTest } = await createPublishedTest();
  const student = await createStudent(course, 'Madina');
  const route = `/student/tests/${courseTest.id}/attempt`;
  const { questions } = await student.request<Schemas['AttemptResponse']>(
    'POST',
    route,
  );
  await student.request('PUT', route, {
    answers: { [questions[0]!.id]: [0, 2] },
  });
  await launchApp(page, teacher);
  await openResults(page);

  await pressButton(page, 'Test amallari');
  await pressButton(page, 'Testni yopish');
  await pressButton(page, 'Ha, yopish');

  await expect(findRow(page, 'Madina')).toContainText('2 / 2');
});

test('the rating is readable offline after a restart', async ({ page }) => {
  const { teacher, course, courseTest } = await createPublishedTest();
  await submitTest(await createStudent(course, 'Madina'), courseTest, [[0, 2]]);
  await launchApp(page, teacher);
  await openCourse(page, course.title, 'Reyting');
  await findRow(page, 'Madina, ball: 2,').waitFor();

  await setAirplaneMode(page, true);
  await page.reload();
  await openCourse(page, course.title, 'Reyting');

  await expect(findRow(page, 'Madina, ball: 2,')).toBeVisible();
});

test('export hands a workbook to the share sheet', async ({ page }) => {
  const { teacher, course } = await createPublishedTest();
  await createStudent(course);
  await launchApp(page, teacher);
  await openCourse(page, course.title);
  await openTab(page, 'Reyting');

  await pressButton(page, 'Excelga eksport qilish');

  const sharedFile = await page.waitForFunction(() =>
    window.deviceActions.find(action => action.type === 'shareFile'),
  );
  const file = await sharedFile.evaluate(async action => ({
    name: action!.name,
    content: await (await fetch(action!.uri)).text(),
  }));
  expect(file.name).toBe('Algebra, 9-A – Reyting.xlsx');
  expect(file.content).toContain('xl/worksheets/sheet1.xml');
});
