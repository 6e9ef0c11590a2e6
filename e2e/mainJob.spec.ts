import type { Locator, Page } from '@playwright/test';
import type { Schemas } from '../src/services/api/types';
import { generateEmail, sendRequest } from './support/accounts';
import {
  expect,
  findText,
  launchApp,
  openTab,
  pressButton,
  test,
} from './support/app';
import { signInByEmail, waitForSentCode } from './support/signIn';

const INSTITUTION_NAME = 'Yulduz akademik litseyi';
const STUDENT_NAME = 'Madina Yusupova';

function findInput(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Signs up as the student app does. Resolves to a function that sends the student's requests. */
async function signUpStudent() {
  const contact = { email: generateEmail(), role: 'student' };
  await sendRequest('POST', '/auth/code', contact);
  const code = await waitForSentCode(contact.email);
  const { token } = await sendRequest<Schemas['VerifyResponse']>(
    'POST',
    '/auth/verify',
    { ...contact, code },
  );
  await sendRequest('PUT', '/student/me', { fullName: STUDENT_NAME }, token);
  return <Result>(method: string, route: string, body?: unknown) =>
    sendRequest<Result>(method, route, body, token);
}

test('a new teacher goes from sign-up to the rating', async ({ page }) => {
  test.slow();

  await test.step('sign up and choose an institution', async () => {
    await launchApp(page);
    await signInByEmail(page, generateEmail());
    await findInput(page, 'Ism va familiya').fill('Dilnoza Karimova');
    await findInput(page, 'Mutaxassislik').fill('Matematika');
    await pressButton(page, /^Taʼlim muassasasi/);
    await page.getByLabel('Nomi yoki shahri').fill('yulduz');
    await page.getByRole('radio', { name: INSTITUTION_NAME }).click();
    await pressButton(page, 'Tanlash');
    await pressButton(page, 'Davom etish');
    await expect(findText(page, 'Birinchi kursingizni yarating')).toBeVisible();
    await expect(
      page.getByRole('button', { name: INSTITUTION_NAME }),
    ).toBeVisible();
  });

  const inviteCode =
    await test.step('create a course and read its invite code', async () => {
      await pressButton(page, 'Kurs yaratish');
      await findInput(page, 'Kurs nomi').fill('Algebra, 9-A');
      await pressButton(page, 'Saqlash');
      await openTab(page, 'Oʻquvchilar');
      await page.getByRole('button', { name: 'Taklif qilish' }).first().click();
      const code = await findText(page, /^[2-9A-Z]{8}$/).innerText();
      await pressButton(page, 'Orqaga');
      return code;
    });

  const requestAsStudent = await signUpStudent();
  const course = await test.step('a student joins with the code', async () => {
    const joinedCourse = await requestAsStudent<
      Schemas['StudentCourseResponse']
    >('POST', '/student/enrollments', { code: inviteCode });
    await expect(findText(page, STUDENT_NAME)).toBeVisible();
    return joinedCourse;
  });

  await test.step('write and publish a test', async () => {
    await openTab(page, 'Testlar');
    await pressButton(page, 'Test yaratish');
    await findInput(page, 'Test nomi').fill('Kvadrat tenglamalar');
    await pressButton(page, 'Savol qoʻshish');
    await findInput(page, 'Savol matni').fill(
      'x² − 4x + 3 = 0 ning diskriminanti',
    );
    await findInput(page, '1-variant').fill('28');
    await findInput(page, '2-variant').fill('4');
    await page.getByRole('radio', { name: '2-variant toʻgʻri' }).click();
    await findInput(page, 'Ball').fill('7');
    await pressButton(page, 'Eʼlon qilish');
    await expect(findText(page, 'Topshirilgan ishlar yoʻq')).toBeVisible();
  });

  await test.step('the student takes the test', async () => {
    const { items } = await requestAsStudent<Schemas['StudentTestPage']>(
      'GET',
      `/student/courses/${course.id}/tests`,
    );
    const route = `/student/tests/${items[0]!.id}`;
    const { questions } = await requestAsStudent<Schemas['AttemptResponse']>(
      'POST',
      `${route}/attempt`,
    );
    expect(questions[0]).not.toHaveProperty('correct');
    await requestAsStudent('POST', `${route}/submission`, {
      answers: { [questions[0]!.id]: [1] },
    });
    await expect(
      page.getByRole('button', { name: `${STUDENT_NAME} Bugun` }),
    ).toContainText('7 / 7');
  });

  await test.step('override the score, grade and comment', async () => {
    await pressButton(page, 'Tekshirishni boshlash (1)');
    await findInput(page, 'Yakuniy ball').fill('7,5');
    await page.getByRole('radio', { name: 'Baho 5' }).click();
    await findInput(page, 'Izoh').fill('Barakalla!');
    await pressButton(page, 'Saqlash');
    await expect(findText(page, 'Barcha ishlar tekshirildi')).toBeVisible();
    const { items } = await requestAsStudent<Schemas['StudentSubmissionPage']>(
      'GET',
      '/student/submissions',
    );
    expect(items).toMatchObject([
      { autoScore: 7, finalScore: 7.5, grade: 5, comment: 'Barakalla!' },
    ]);
  });

  await test.step('see the rating', async () => {
    await pressButton(page, 'Orqaga');
    await openTab(page, 'Reyting');
    await expect(
      page.getByRole('button', {
        name: `1-oʻrin, ${STUDENT_NAME}, ball: 7,5, oʻrtacha baho: 5,0`,
      }),
    ).toBeVisible();
    await expect(
      page.getByRole('img', { name: '6 dan 8 gacha ball: 1 oʻquvchi' }),
    ).toBeVisible();
  });
});
