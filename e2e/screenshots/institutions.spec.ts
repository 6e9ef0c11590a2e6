import type { Page } from '@playwright/test';
import { createCourse, createTeacher } from '../support/accounts';
import {
  expect,
  findText,
  launchApp,
  openCourse,
  openTab,
  pressButton,
  setAirplaneMode,
} from '../support/app';
import { assignInstitution } from '../support/institutions';
import {
  defineScreenshots,
  failRequests,
  stallRequests,
} from '../support/screenshots';

const COURSE_TITLE = 'Algebra, 9-A';
// Round, round in Cyrillic, wide, white on transparent, tall and grey, and no logo with a long name.
const SEEDED_INSTITUTIONS = [
  'yulduz',
  'ziyo',
  'ufq',
  'orbita',
  'minora',
  'amudaryo',
];

async function waitForImages(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    [...document.images].every(image => image.complete),
  );
}

defineScreenshots('institution picker', async ({ page, t, capture }) => {
  await launchApp(page, await createTeacher());
  const search = page.getByLabel(t('institutions.search'));

  const resumeRequests = await stallRequests(page, /^\/institutions$/);
  await pressButton(page, t('institutions.choose'));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('institution-picker-loading');
  await resumeRequests();

  const restoreRequests = await failRequests(page, /^\/institutions$/);
  await search.fill('a');
  await expect(findText(page, t('institutions.loadFailed'))).toBeVisible();
  await capture('institution-picker-error');
  await restoreRequests();

  await search.clear();
  await page.getByRole('radio', { name: 'Amudaryo' }).waitFor();
  await capture('institution-picker-list');
  await page.getByRole('radio', { name: 'Amudaryo' }).click();
  await capture('institution-picker-long-name');

  await search.fill('лицей');
  await expect(page.getByRole('radio', { name: 'Amudaryo' })).toBeHidden();
  await page.getByRole('radio', { name: 'Yulduz' }).click();
  await waitForImages(page);
  await capture('institution-picker-preview');

  await search.fill('Nurafshon gimnaziyasi');
  await expect(findText(page, t('institutions.missing.noMatch'))).toBeVisible();
  await capture('institution-picker-no-match');

  await setAirplaneMode(page, true);
  await search.fill('ufq');
  await expect(findText(page, t('institutions.loadFailed'))).toBeVisible();
  await capture('institution-picker-offline');
});

defineScreenshots(
  'branding of six institutions',
  async ({ page, t, capture }) => {
    const teacher = await createTeacher();
    await createCourse(teacher, 'SAT Math');
    await createCourse(teacher, COURSE_TITLE);
    await launchApp(page, teacher);

    for (const query of SEEDED_INSTITUTIONS) {
      const { name } = await assignInstitution(teacher, query);
      await page.reload();
      await expect(page.getByRole('button', { name })).toBeVisible();
      await expect(
        page.getByRole('button', { name: COURSE_TITLE }),
      ).toBeVisible();
      await expect(page.getByTestId('launch-branding')).toBeHidden();
      await waitForImages(page);
      await capture(`branding-${query}-courses`);

      await openTab(page, t('common.tabs.Profile'));
      await capture(`branding-${query}-profile`);

      await openTab(page, t('common.tabs.Courses'));
      await openCourse(page, COURSE_TITLE);
      await expect(page.getByRole('progressbar')).toBeHidden();
      await capture(`branding-${query}-course`);
    }
  },
);

defineScreenshots('branded launch', async ({ page, capture }) => {
  const teacher = await createTeacher();
  const { name } = await assignInstitution(teacher, 'yulduz');
  await launchApp(page, teacher);
  await expect(page.getByRole('button', { name })).toBeVisible();
  // Slows the page's longer timers, so that the launch state outlasts the capture.
  await page.addInitScript(`{
    const schedule = window.setTimeout;
    window.setTimeout = (callback, delay, ...args) =>
      schedule(callback, delay >= 400 ? delay * 100 : delay, ...args);
  }`);

  await page.reload();
  await expect(page.getByTestId('launch-branding')).toBeVisible();
  await waitForImages(page);
  await capture('branding-launch');
});
