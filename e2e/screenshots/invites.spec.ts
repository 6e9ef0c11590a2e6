import {
  createCourse,
  createStudent,
  createTeacher,
  openAccount,
  SEEDED_COURSE_TITLES,
  SEEDED_TEACHER_EMAILS,
} from '../support/accounts';
import {
  denyPermissions,
  expect,
  findText,
  launchApp,
  openCourse,
  pressButton,
  setAirplaneMode,
} from '../support/app';
import { instance } from '../support/environment';
import {
  defineScreenshots,
  failRequests,
  stallRequests,
  type Scene,
} from '../support/screenshots';
import type { Schemas } from '../../src/services/api/types';

const LONG_NAME = 'Shahzodaxon Abdurahmonova-Mirzaahmedova Baxtiyorjon qizi';

async function openSeededStudents({ page, locale, t }: Scene): Promise<void> {
  await launchApp(
    page,
    await openAccount('teacher', SEEDED_TEACHER_EMAILS[locale]),
  );
  await openCourse(
    page,
    SEEDED_COURSE_TITLES[locale],
    t('common.tabs.Students'),
  );
}

defineScreenshots('students', async scene => {
  const { page, t, capture } = scene;
  await openSeededStudents(scene);
  const menuButton = page
    .getByRole('button', { name: t('students.actionsFor', { name: '' }) })
    .first();
  await expect(menuButton).toBeVisible();
  await capture('students');

  await menuButton.click();
  await expect(findText(page, t('students.openChat'))).toBeInViewport();
  await capture('students-menu');
  await pressButton(page, t('students.remove.action'));
  await expect(findText(page, t('students.remove.title'))).toBeVisible();
  await capture('students-remove');
  await pressButton(page, t('common.actions.cancel'));

  for (const state of ['invited', 'removed'] as const) {
    await page
      .getByRole('radio', { name: t(`students.states.${state}`) })
      .click();
    await capture(`students-${state}`);
  }
  await setAirplaneMode(page, true);
  await page.getByLabel(t('students.search')).fill('xyz');
  await capture('students-offline-no-matches');
});

defineScreenshots('students states', async ({ page, locale, t, capture }) => {
  const teacher = await createTeacher({ locale });
  const course = await createCourse(teacher);
  const resumeRequests = await stallRequests(page, /\/students$/);
  await launchApp(page, teacher);
  await openCourse(page, course.title, t('common.tabs.Students'));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('students-loading');

  await resumeRequests();
  const restoreRequests = await failRequests(page, /\/students$/);
  await page.reload();
  await openCourse(page, course.title, t('common.tabs.Students'));
  await expect(findText(page, t('students.loadFailed'))).toBeVisible();
  await capture('students-error');

  await restoreRequests();
  await pressButton(page, t('common.actions.retry'));
  await expect(findText(page, t('students.empty.active.title'))).toBeVisible();
  await capture('students-empty');

  await createStudent(course, LONG_NAME);
  await expect(findText(page, LONG_NAME)).toBeVisible();
  await capture('students-long-name');
});

defineScreenshots('invite', async scene => {
  const { page, t, capture } = scene;
  await openSeededStudents(scene);
  await pressButton(page, t('students.invite'));
  await expect(page.getByRole('radio')).toHaveCount(4);
  await capture('invite');

  await pressButton(page, t('invites.code.showQr'));
  await expect(findText(page, t('invites.code.qrHint'))).toBeInViewport();
  await capture('invite-qr');
  await pressButton(page, t('common.actions.close'));

  await page.getByRole('radio').last().click();
  await capture('invite-templates');
  await page
    .getByRole('button', { name: t('invites.templates.edit', { name: '' }) })
    .nth(1)
    .click();
  await expect(page.getByLabel(t('invites.editor.body'))).toBeVisible();
  await capture('invite-template-editor');
  await pressButton(page, t('common.actions.back'));
  await pressButton(page, t('invites.templates.add'));
  await page.getByLabel(t('invites.editor.body')).fill('20%');
  await pressButton(page, t('common.actions.save'));
  await expect(page.getByRole('alert')).toHaveCount(2);
  await capture('invite-template-invalid');
  await pressButton(page, t('common.actions.back'));
  await pressButton(page, t('common.discard.confirm'));

  await pressButton(page, t('invites.contacts.action'));
  await page.getByRole('checkbox').nth(1).click();
  await capture('invite-contacts');
  await pressButton(page, t('common.actions.back'));
  await denyPermissions(page, 'contacts');
  await pressButton(page, t('invites.contacts.action'));
  await expect(
    findText(page, t('common.permissions.contacts.title')),
  ).toBeVisible();
  await capture('invite-contacts-denied');
});

defineScreenshots('invite states', async ({ page, locale, t, capture }) => {
  const teacher = await createTeacher({ locale });
  const course = await createCourse(teacher, LONG_NAME);
  await failRequests(page, /invite-templates/);
  await launchApp(page, teacher);
  await openCourse(page, course.title, t('common.tabs.Students'));
  await pressButton(page, t('students.invite'));
  await findText(
    page,
    t('invites.templates.loadFailed'),
  ).scrollIntoViewIfNeeded();
  await setAirplaneMode(page, true);
  await capture('invite-offline-error');
});

defineScreenshots('join page', async ({ page, locale, capture }) => {
  const teacher = await openAccount('teacher', SEEDED_TEACHER_EMAILS[locale]);
  const { items } = await teacher.request<Schemas['CoursePage']>(
    'GET',
    '/courses',
  );
  await page.goto(`${instance.apiUrl}/join/${items[0]?.inviteCode}`);
  await capture('join-page');
  await page.goto(`${instance.apiUrl}/join/AAAAAAAA`);
  await capture('join-page-void');
});
