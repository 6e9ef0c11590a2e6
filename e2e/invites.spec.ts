import type { Page } from '@playwright/test';
import type { DeviceAction } from '../dev/device/actionLog';
import type { Schemas } from '../src/services/api/types';
import {
  createCourse,
  createStudent,
  createTeacher,
  openAccount,
} from './support/accounts';
import {
  denyPermissions,
  expect,
  findText,
  launchApp,
  openCourse,
  openTab,
  pressButton,
  test,
} from './support/app';
import { instance } from './support/environment';
import { publishTest, submitTest } from './support/submissions';

async function launchStudents(page: Page) {
  const teacher = await createTeacher();
  const course = await createCourse(teacher);
  const student = await createStudent(course);
  await launchApp(page, teacher);
  await openCourse(page, course.title, 'Oʻquvchilar');
  await expect(findText(page, 'Madina Yusupova')).toBeVisible();
  return { teacher, course, student };
}

async function launchInvite(page: Page) {
  const accounts = await launchStudents(page);
  await pressButton(page, 'Taklif qilish');
  await expect(page.getByRole('radio', { name: 'Oddiy taklif' })).toBeChecked();
  return accounts;
}

function expectLastAction(
  page: Page,
  action: Partial<Record<'type' | 'text' | 'phoneNumbers', unknown>> &
    Pick<DeviceAction, 'type'>,
) {
  return expect
    .poll(() => page.evaluate(() => window.deviceActions.at(-1)))
    .toMatchObject(action);
}

async function chooseStudentAction(page: Page, name: string | RegExp) {
  await pressButton(page, 'Amallar: Madina Yusupova');
  await pressButton(page, name);
}

async function removeStudent(page: Page) {
  await chooseStudentAction(page, 'Kursdan chiqarish');
  await pressButton(page, 'Chiqarish');
  await expect(findText(page, '0 oʻquvchi').last()).toBeVisible();
}

test('acceptance check 11: a promo template without {code} gets a validation error', async ({
  page,
}) => {
  const { teacher } = await launchInvite(page);
  await pressButton(page, 'Yangi shablon');
  await page.getByLabel('Nomi').fill('Qishki chegirma');
  await page.getByLabel('Xabar matni').fill('Yanvarda 20% chegirma!');
  await page.getByRole('switch', { name: 'Promokod shabloni' }).click();

  await pressButton(page, 'Saqlash');

  await expect(page.getByRole('alert')).toContainText(
    'Matnda {code} boʻlishi kerak',
  );
  const { items } = await teacher.request<Schemas['InviteTemplatePage']>(
    'GET',
    '/invite-templates',
  );
  expect(items.map(({ name }) => name)).not.toContain('Qishki chegirma');
});

test('a new template is shared with the code and the link', async ({
  page,
}) => {
  const { course } = await launchInvite(page);
  await pressButton(page, 'Yangi shablon');
  await page.getByLabel('Nomi').fill('Aksiya');
  await page.getByLabel('Xabar matni').pressSequentially('Promokod');
  await pressButton(page, '{code} qoʻshish');
  await pressButton(page, 'Saqlash');

  await pressButton(page, 'Ulashish');

  await expectLastAction(page, {
    type: 'shareText',
    text: `Promokod ${course.inviteCode}\n${instance.apiUrl}/join/${course.inviteCode}`,
  });
});

test('the join page copies the code', async ({ page, context }) => {
  const { inviteCode } = await createCourse(await createTeacher());
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto(`${instance.apiUrl}/join/${inviteCode}`);

  await pressButton(page, 'Kodni nusxalash');

  await expect(page.getByRole('button')).toHaveText('Nusxalandi');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    inviteCode,
  );
});

test('regenerating the code voids the old link', async ({ page }) => {
  const { course } = await launchInvite(page);
  await pressButton(page, 'Kodni yangilash');

  await pressButton(page, 'Yangilash');

  await expect(findText(page, course.inviteCode)).toHaveCount(0);
  await page.goto(`${instance.apiUrl}/join/${course.inviteCode}`);
  await expect(findText(page, 'Bu taklif amal qilmaydi')).toBeVisible();
});

test.describe('with the contacts permission', () => {
  async function inviteContacts(page: Page) {
    await pressButton(page, 'Kontaktlar');
    await page.getByRole('checkbox', { name: 'Akmal Tursunov' }).click();
    await page.getByRole('checkbox', { name: 'Barno' }).click();
    await pressButton(page, 'SMS yuborish (2)');
  }

  test('the SMS composer gets the picked numbers', async ({ page }) => {
    const { course } = await launchInvite(page);

    await inviteContacts(page);

    await expectLastAction(page, {
      type: 'composeSms',
      phoneNumbers: ['+998905550101', '+998915550102'],
      text: expect.stringContaining(course.inviteCode),
    });
  });

  test('the picked contacts show as invited', async ({ page }) => {
    await launchInvite(page);
    await inviteContacts(page);
    await expectLastAction(page, { type: 'composeSms' });
    await pressButton(page, 'Orqaga');

    await page.getByRole('radio', { name: 'Taklif qilingan' }).click();

    await expect(page.getByRole('button', { name: /^Amallar/ })).toHaveCount(2);
    await expect(findText(page, '+998 90 555 01 01')).toBeVisible();
  });
});

test.describe('without the contacts permission', () => {
  test.beforeEach(async ({ page }) => {
    await launchInvite(page);
    await denyPermissions(page, 'contacts');
    await pressButton(page, 'Kontaktlar');
    await expect(findText(page, 'Kontaktlarga ruxsat kerak')).toBeVisible();
  });

  test('the explanation links to Settings', async ({ page }) => {
    await pressButton(page, 'Sozlamalarni ochish');

    await expectLastAction(page, { type: 'openSettings' });
  });

  test('the share sheet still works', async ({ page }) => {
    await pressButton(page, 'Havolani ulashish');

    await expectLastAction(page, {
      type: 'shareText',
      text: expect.stringContaining('/join/'),
    });
  });
});

test('a student who joins appears without a refresh', async ({ page }) => {
  const { course } = await launchStudents(page);
  const student = await openAccount('student');

  await student.request('POST', '/student/enrollments', {
    code: course.inviteCode.toLowerCase(),
  });

  await expect(findText(page, 'Ismi kiritilmagan')).toBeVisible();
});

test('a removed student cannot rejoin with the code', async ({ page }) => {
  const { course, student } = await launchStudents(page);

  await removeStudent(page);

  await expect(
    student.request('POST', '/student/enrollments', {
      code: course.inviteCode,
    }),
  ).rejects.toThrow('enrollment_removed');
});

test('a restored student returns to the rating with their points', async ({
  page,
}) => {
  const { teacher, course, student } = await launchStudents(page);
  await submitTest(student, await publishTest(teacher, course), [[0, 2]]);
  await removeStudent(page);
  await page.getByRole('radio', { name: 'Chiqarilgan' }).click();

  await chooseStudentAction(page, /^Kursga qaytarish/);

  await expect(findText(page, 'Chiqarilganlar yoʻq')).toBeVisible();
  await openTab(page, 'Reyting');
  await expect(
    page.getByRole('button', { name: /Madina Yusupova.*\b2\b/ }),
  ).toBeVisible();
});

test('a row opens the results of its student', async ({ page }) => {
  await launchStudents(page);

  await pressButton(page, /^Madina Yusupova/);

  await expect(
    page.getByRole('heading', { name: 'Madina Yusupova' }),
  ).toBeVisible();
});

test('the menu of a row opens the chat', async ({ page }) => {
  await launchStudents(page);

  await chooseStudentAction(page, 'Xabar yozish');

  await expect(page.getByPlaceholder('Xabar yozing…')).toBeVisible();
});
