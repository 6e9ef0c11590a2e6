import {
  createTeacher,
  openAccount,
  SEEDED_TEACHER_EMAILS,
} from '../support/accounts';
import {
  expect,
  findText,
  launchApp,
  pressButton,
  setAirplaneMode,
} from '../support/app';
import { createChat, sendStudentTexts } from '../support/chat';
import {
  launchConnectedApp,
  REMINDER_TIMEOUT_MS,
} from '../support/notifications';
import {
  defineScreenshots,
  failRequests,
  stallRequests,
  type Scene,
} from '../support/screenshots';

function openNotifications({ page, t }: Scene): Promise<void> {
  return pressButton(page, new RegExp(`^${t('notifications.title')}`));
}

defineScreenshots('notifications', async scene => {
  const { page, locale, t, capture } = scene;
  await launchApp(
    page,
    await openAccount('teacher', SEEDED_TEACHER_EMAILS[locale]),
  );
  await openNotifications(scene);
  await expect(
    page.getByRole('button', { name: `${t('notifications.unread')}.` }).first(),
  ).toBeVisible();
  await capture('notifications');
});

defineScreenshots('notifications states', async scene => {
  const { page, locale, t, capture } = scene;
  const resumeRequests = await stallRequests(page, /^\/notifications$/);
  await launchApp(page, await createTeacher({ locale }));
  await openNotifications(scene);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('notifications-loading');

  await resumeRequests();
  const restoreRequests = await failRequests(page, /^\/notifications$/);
  await page.reload();
  await openNotifications(scene);
  await expect(findText(page, t('notifications.loadFailed'))).toBeVisible();
  await capture('notifications-error');

  await restoreRequests();
  await pressButton(page, t('common.actions.retry'));
  await expect(findText(page, t('notifications.empty.title'))).toBeVisible();
  await capture('notifications-empty');
});

defineScreenshots('push banner', async scene => {
  const { page, locale, t, capture } = scene;
  const chat = await createChat(
    'Shahzodaxon Abdurahmonova-Mirzaahmedova Baxtiyorjon qizi',
  );
  await chat.teacher.request('PUT', '/me', { locale });
  await chat.teacher.request('POST', `/courses/${chat.course.id}/lessons`, {
    title: 'Kvadrat funksiya',
    scheduledAt: new Date(Date.now() + 45 * 60_000),
  });
  await launchConnectedApp(page, chat.teacher);
  await sendStudentTexts(chat, 'Assalomu alaykum, ustoz! '.repeat(12));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('push-banner');

  await openNotifications(scene);
  await expect(findText(page, 'Kvadrat funksiya').first()).toBeVisible({
    timeout: REMINDER_TIMEOUT_MS,
  });
  await expect(page.getByRole('alert')).toBeHidden();
  await setAirplaneMode(page, true);
  await expect(findText(page, t('common.offline'))).toBeVisible();
  await capture('notifications-offline-long-text');
});
