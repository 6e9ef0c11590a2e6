import {
  createTeacher,
  generateEmail,
  openAccount,
  SEEDED_TEACHER_EMAILS,
} from '../support/accounts';
import {
  denyPermissions,
  expect,
  findText,
  launchApp,
  openTab,
  pressButton,
  setAirplaneMode,
} from '../support/app';
import { instance } from '../support/environment';
import {
  defineScreenshots,
  failRequests,
  stallRequests,
} from '../support/screenshots';
import { enterSentCode } from '../support/signIn';

defineScreenshots('sign-in', async ({ page, t, capture }) => {
  const email = generateEmail();
  await launchApp(page);
  await page.getByLabel(t('auth.phoneLabel')).fill('90 123 45 67');
  await capture('welcome');
  await page.getByRole('radio', { name: t('auth.email') }).click();
  await page.getByLabel(t('auth.emailLabel')).fill('aziza@');
  await pressButton(page, t('auth.requestCode'));
  await capture('welcome-invalid');

  await page.getByLabel(t('auth.emailLabel')).fill(email);
  await pressButton(page, t('auth.requestCode'));
  await page.getByLabel(t('auth.code.label')).fill('123');
  await capture('code-entry');
  await page.getByLabel(t('auth.code.label')).fill('000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('code-entry-wrong');

  await enterSentCode(page, email, t('auth.code.label'));
  await expect(findText(page, t('profile.setup.title'))).toBeVisible();
  await capture('profile-setup');
  await pressButton(page, t('profile.setup.continue'));
  await capture('profile-setup-invalid');
});

defineScreenshots('sign-in lock', async ({ page, t, capture }) => {
  await page.route(`${instance.apiUrl}/auth/code`, route =>
    route.fulfill({
      status: 429,
      json: { code: 'sign_in_locked', retryAfterSec: 900 },
    }),
  );
  await launchApp(page);
  await page.getByLabel(t('auth.phoneLabel')).fill('90 123 45 67');
  await pressButton(page, t('auth.requestCode'));
  await expect(findText(page, t('auth.code.title'))).toBeVisible();
  await capture('code-entry-locked');
});

defineScreenshots(
  'profile and settings',
  async ({ page, locale, t, capture }) => {
    await launchApp(
      page,
      await openAccount('teacher', SEEDED_TEACHER_EMAILS[locale]),
    );
    await openTab(page, t('common.tabs.Profile'));
    await expect(findText(page, t('profile.verification.title'))).toBeVisible();
    await capture('profile');
    await pressButton(page, t('profile.editTitle'));
    await capture('profile-editor');
    await page.getByLabel(t('profile.specialty')).fill('');
    await pressButton(page, t('common.actions.back'));
    await capture('profile-editor-discard');
    await pressButton(page, t('common.discard.confirm'));

    await openTab(page, t('common.tabs.Settings'));
    await capture('settings');
    await pressButton(page, t('settings.deleteAccount.action'));
    await capture('settings-delete-account');
    await pressButton(page, t('common.actions.cancel'));
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await capture('settings-end');
    await pressButton(page, new RegExp(t('help.privacy.title')));
    await capture('privacy-policy');
    await pressButton(page, t('common.actions.back'));
    await pressButton(page, t('help.title'));
    await pressButton(page, t('help.faq.import.question'));
    await capture('help');
    await pressButton(page, t('help.ticket.title'));
    await capture('support-ticket');
    await setAirplaneMode(page, true);
    await capture('support-ticket-offline');
  },
);

defineScreenshots('profile states', async ({ page, t, capture }) => {
  const teacher = await createTeacher({
    fullName: 'Abdurahmonova Shahrizodabonu Muhammadyusuf qizi',
    specialty:
      'Axborot texnologiyalari va sunʼiy intellekt boʻyicha katta oʻqituvchi',
  });
  const stopStalling = await stallRequests(page, /^\/me$/);
  await launchApp(page, teacher);
  await openTab(page, t('common.tabs.Profile'));
  await capture('profile-loading');
  await stopStalling();

  const stopFailing = await failRequests(page, /^\/me$/);
  await page.reload();
  await openTab(page, t('common.tabs.Profile'));
  await expect(findText(page, t('profile.loadFailed'))).toBeVisible();
  await capture('profile-error');
  await stopFailing();

  await pressButton(page, t('common.actions.retry'));
  await expect(findText(page, t('profile.verification.title'))).toBeVisible();
  await capture('profile-long-text');
  await denyPermissions(page, 'camera');
  await pressButton(page, t('profile.verification.upload'));
  await pressButton(page, t('materials.photo.camera'));
  await expect(
    findText(page, t('common.permissions.camera.title')),
  ).toBeVisible();
  await capture('profile-camera-denied');
});

for (const verification of ['pending', 'verified', 'rejected'] as const) {
  defineScreenshots(
    `identity ${verification}`,
    async ({ page, locale, t, capture }) => {
      const teacher = await openAccount(
        'teacher',
        SEEDED_TEACHER_EMAILS[locale],
      );
      const json = {
        ...(await teacher.request('GET', '/me')),
        verification,
        verificationSubmittedAt: new Date().toISOString(),
        verificationRejectionReason: {
          uz: 'Surat xira chiqqan',
          ru: 'Фото размыто',
        }[locale],
      };
      await page.route(`${instance.apiUrl}/me`, route =>
        route.fulfill({ json }),
      );
      await launchApp(page, teacher);
      await openTab(page, t('common.tabs.Profile'));
      await expect(
        findText(page, t('profile.verification.title')),
      ).toBeVisible();
      await capture(`profile-identity-${verification}`);
    },
  );
}
