import type { Locator, Page } from '@playwright/test';
import { createCourse, createStudent, createTeacher } from './support/accounts';
import { expect, findText, openTab, pressButton, test } from './support/app';
import { createChat, openChat, sendStudentTexts } from './support/chat';
import {
  launchConnectedApp,
  REMINDER_TIMEOUT_MS,
} from './support/notifications';
import { publishTest, submitTest } from './support/submissions';

function findBanner(page: Page): Locator {
  return page.getByRole('alert').getByRole('button').first();
}

async function launchWithCourse(page: Page) {
  const teacher = await createTeacher();
  const course = await createCourse(teacher);
  await launchConnectedApp(page, teacher);
  return { teacher, course };
}

test('a submission push opens the results of its test', async ({ page }) => {
  const { teacher, course } = await launchWithCourse(page);
  await submitTest(
    await createStudent(course),
    await publishTest(teacher, course),
    [[0]],
  );

  await findBanner(page).click();

  await expect(
    page.getByRole('heading', { name: 'Kvadrat tenglamalar' }),
  ).toBeVisible();
});

test('a message push opens its conversation', async ({ page }) => {
  const chat = await createChat();
  await launchConnectedApp(page, chat.teacher);
  await sendStudentTexts(chat, 'Salom, ustoz');

  await findBanner(page).click();

  await expect(page.getByTestId('message')).toContainText('Salom, ustoz');
});

test('a reminder push opens its lesson', async ({ page }) => {
  const { teacher, course } = await launchWithCourse(page);
  await teacher.request('POST', `/courses/${course.id}/lessons`, {
    title: 'Kvadrat funksiya',
    scheduledAt: new Date(Date.now() + 30 * 60_000),
  });

  await findBanner(page).click({ timeout: REMINDER_TIMEOUT_MS });

  await expect(
    page.getByRole('heading', { name: 'Kvadrat funksiya' }),
  ).toBeVisible();
});

test('submissions to one test make one entry', async ({ page }) => {
  const teacher = await createTeacher();
  const course = await createCourse(teacher);
  const courseTest = await publishTest(teacher, course);
  for (const name of ['Aziza', 'Bekzod', 'Sevara']) {
    await submitTest(await createStudent(course, name), courseTest, [[0]]);
  }
  await launchConnectedApp(page, teacher);

  await pressButton(page, 'Bildirishnomalar, oʻqilmagan: 1');

  await expect(findText(page, '3 ta yangi ish topshirildi')).toBeVisible();
});

test('reading a conversation clears the bell', async ({ page }) => {
  const chat = await createChat();
  await sendStudentTexts(chat, 'Salom');
  await launchConnectedApp(page, chat.teacher);
  await expect(
    page.getByRole('button', { name: 'Bildirishnomalar, oʻqilmagan: 1' }),
  ).toBeVisible();
  await openChat(page);

  await pressButton(page, 'Orqaga');

  await openTab(page, 'Kurslar');
  await expect(
    page.getByRole('button', { name: 'Bildirishnomalar', exact: true }),
  ).toBeVisible();
});

test('the open conversation gets no banner', async ({ page }) => {
  const chat = await createChat();
  await sendStudentTexts(chat, 'Salom');
  await launchConnectedApp(page, chat.teacher);
  await openChat(page);

  // The second message arrives after the push of the first.
  await sendStudentTexts(chat, 'Savolim bor', 'Mumkinmi?');

  await expect(page.getByTestId('message')).toHaveCount(3);
  expect(await findBanner(page).count()).toBe(0);
});
