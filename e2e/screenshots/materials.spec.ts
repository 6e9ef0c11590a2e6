import type { Page } from '@playwright/test';
import {
  createCourse,
  createTeacher,
  openAccount,
  SEEDED_TEACHER_EMAILS,
} from '../support/accounts';
import {
  expect,
  findText,
  launchApp,
  openCourse,
  pressButton,
  setAirplaneMode,
} from '../support/app';
import { createLesson, findPlanRows } from '../support/lessons';
import {
  buildPdf,
  buildVideo,
  createFileMaterial,
  findRow,
  isChunkUrl,
  pickFiles,
} from '../support/materials';
import {
  defineScreenshots,
  failRequests,
  stallRequests,
} from '../support/screenshots';

const LONG_TITLE =
  'Алгебра и начала математического анализа: сборник задач для подготовки к вступительным экзаменам';

async function closeSheet(page: Page, label: string): Promise<void> {
  await pressButton(page, label);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

defineScreenshots('materials and viewers', async ({ page, t, capture }) => {
  const goBack = () => pressButton(page, t('common.actions.back'));
  await page.route(/^https:/, route => route.abort());
  await launchApp(page, await openAccount('teacher', SEEDED_TEACHER_EMAILS.uz));
  await openCourse(page, 'Algebra, 9-A', t('common.tabs.Materials'));
  await pressButton(page, t('materials.menu.label', { title: 'Algebra, 9-A' }));
  await expect(findText(page, t('materials.offline.save'))).toBeInViewport();
  await capture('materials-menu');
  await pressButton(page, t('materials.offline.save'));
  await expect(page.getByLabel(t('materials.offline.saved'))).toBeVisible();
  await capture('materials');

  await findRow(page, 'Algebra, 9-A PDF').click();
  await expect(page.locator('object')).toBeVisible();
  await capture('viewer-pdf');
  await goBack();
  await findRow(page, 'Parabola grafigi').click();
  await expect(page.getByAltText('Parabola grafigi')).toBeVisible();
  await capture('viewer-image');
  await goBack();
  await findRow(page, 'Parabola qanday').click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await capture('viewer-video');
  await goBack();

  const resumeDownloads = await stallRequests(page, /\/content$/);
  await findRow(page, 'Qiymatlar jadvali').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('viewer-downloading');
  await goBack();
  await resumeDownloads();
  await findRow(page, 'Qiymatlar jadvali').click();
  await expect(findText(page, t('materials.viewer.external'))).toBeVisible();
  await capture('viewer-other-file');
  await goBack();

  await setAirplaneMode(page, true);
  await capture('materials-offline');
  await findRow(page, 'Parabola qanday').click();
  await expect(
    findText(page, t('materials.viewer.notSavedTitle')),
  ).toBeVisible();
  await capture('viewer-not-saved');
  await goBack();
  await findRow(page, 'Kvadrat funksiya va').click();
  await expect(findText(page, t('materials.link.offline'))).toBeVisible();
  await capture('link-player-offline');
});

defineScreenshots('material states', async ({ page, t, capture }) => {
  const teacher = await createTeacher();
  await createCourse(teacher);
  const openMaterials = () =>
    openCourse(page, 'Algebra', t('common.tabs.Materials'));
  const resumeRequests = await stallRequests(page, /\/materials$/);
  await launchApp(page, teacher);
  await openMaterials();
  await capture('materials-loading');
  await resumeRequests();
  const restoreRequests = await failRequests(page, /\/materials$/);
  await page.reload();
  await openMaterials();
  await expect(findText(page, t('materials.loadFailed'))).toBeVisible();
  await capture('materials-error');
  await restoreRequests();
  await pressButton(page, t('common.actions.retry'));
  await expect(findText(page, t('materials.empty.title'))).toBeVisible();
  await capture('materials-empty');

  await pressButton(page, t('materials.add.title'));
  const source = findRow(page, t('materials.add.textbook'));
  await expect(source).toBeInViewport();
  await capture('materials-add');
  await failRequests(page, /^\/uploads\/./);
  await pickFiles(page, source, buildPdf(`${LONG_TITLE}.pdf`));
  await expect(findRow(page, t('common.actions.retry'))).toBeVisible();
  await expect(page.getByRole('status')).toHaveCount(0);
  await capture('materials-upload-failed');
});

defineScreenshots('lesson materials', async ({ page, t, capture }) => {
  const teacher = await createTeacher();
  const course = await createCourse(teacher);
  const lesson = await createLesson(teacher, course, { title: 'Parabola' });
  await createFileMaterial(teacher, course, buildPdf(`${LONG_TITLE}.pdf`), {
    lessonId: lesson.id,
  });
  await page.route(/^https:/, route =>
    route.fulfill({ contentType: 'text/html', body: '' }),
  );
  await page.route(
    url => isChunkUrl(url) && url.searchParams.get('offset') !== '0',
    () => {},
  );
  await launchApp(page, teacher);
  await openCourse(page, 'Algebra');
  await findPlanRows(page, 'Parabola').click();

  await pressButton(page, t('materials.menu.label', { title: LONG_TITLE }));
  await pressButton(page, t('materials.menu.rename'));
  await expect(page.getByRole('textbox')).toBeInViewport();
  await capture('materials-rename');
  await closeSheet(page, t('common.actions.close'));

  await pressButton(page, t('materials.lesson.add'));
  await expect(findRow(page, t('materials.add.photo'))).toBeInViewport();
  await capture('lesson-materials-add');
  await findRow(page, t('materials.add.link')).click();
  const linkField = page.getByLabel(t('materials.link.url'), { exact: true });
  await linkField.fill('parabola');
  await pressButton(page, t('materials.link.submit'));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('lesson-materials-link');
  await linkField.fill('youtu.be/aB3_dE6-gH9');
  await page.getByLabel(t('materials.link.title')).fill('Videodars');
  await closeSheet(page, t('materials.link.submit'));

  await pressButton(page, t('materials.lesson.add'));
  await pickFiles(
    page,
    findRow(page, t('materials.add.video')),
    buildVideo('Parabolani chizish.mp4', 6_700_000),
  );
  await expect(findText(page, /62%/).last()).toBeVisible();
  await expect(page.getByRole('status')).toHaveCount(0);
  await findRow(page, t('materials.lesson.add')).scrollIntoViewIfNeeded();
  await capture('lesson-materials-uploading');

  await findRow(page, 'Videodars').click();
  await expect(page.locator('iframe')).toBeVisible();
  await capture('link-player');
});
