import { openAccount, SEEDED_TEACHER_EMAILS } from '../support/accounts';
import { expect, launchApp } from '../support/app';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('profile', async ({ page, locale, t, capture }) => {
  await launchApp(
    page,
    await openAccount('teacher', SEEDED_TEACHER_EMAILS[locale]),
  );
  await expect(
    page.getByRole('tab', { name: t('common.tabs.Profile') }),
  ).toBeVisible();
  await capture('profile');
});
