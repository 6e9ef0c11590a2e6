import type { Page } from '@playwright/test';
import type { Schemas } from '../src/services/api/types';
import {
  createCourse,
  createTeacher,
  generateEmail,
  SEEDED_TEACHER_EMAILS,
} from './support/accounts';
import { expect, pressButton, test } from './support/app';
import { instance } from './support/environment';

test.use({ viewport: { width: 1366, height: 900 } });
test.beforeEach(({ page }) => page.goto('/'));

async function signInSeededTeacher(page: Page) {
  await pressButton(page, `Sign in as ${SEEDED_TEACHER_EMAILS.uz}`);
  const tab = page.frameLocator('iframe').getByRole('tab', { name: 'Kurslar' });
  await tab.waitFor();
  return tab;
}

test('a test login opens the app signed in', async ({ page }) => {
  await expect(await signInSeededTeacher(page)).toBeVisible();
});

test("airplane mode fails the app's requests", async ({ page }) => {
  await signInSeededTeacher(page);

  await page.getByRole('switch', { name: 'Airplane mode' }).check();

  const requestHealth = () =>
    page.frames()[1].evaluate(
      url =>
        new Promise(resolve => {
          const request = new XMLHttpRequest();
          request.onload = request.onerror = event => resolve(event.type);
          request.open('GET', url);
          request.send();
        }),
      `${instance.apiUrl}/health`,
    );
  await expect.poll(requestHealth).toBe('error');
});

test('a new student joins by code and submits a test', async ({ page }) => {
  const teacher = await createTeacher();
  const course = await createCourse(teacher);
  const { id } = await teacher.request<Schemas['CourseTestResponse']>(
    'POST',
    `/courses/${course.id}/tests`,
    {
      title: 'Qoʻshish',
      questions: [
        {
          text: '2 + 2',
          options: ['4', '5'],
          correct: [0],
          multi: false,
          points: 3,
        },
      ],
    },
  );
  await teacher.request('POST', `/tests/${id}/publish`);

  await page.getByLabel('Student e-mail').fill(generateEmail());
  await pressButton(page, 'Switch');
  await page.getByText('No courses yet.').waitFor();
  await page.getByLabel('Invite code').fill(course.inviteCode);
  await pressButton(page, 'Join');
  await pressButton(page, 'Take Qoʻshish');
  await page.getByRole('radio', { name: '4' }).check();
  await pressButton(page, 'Submit');

  await expect(page.getByText('3 of 3')).toBeVisible();
});
