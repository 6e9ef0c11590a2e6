import type { Page } from '@playwright/test';
import {
  createCourse,
  createTeacher,
  openAccount,
  SEEDED_COURSE_TITLES,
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
import { createLesson, findPlanRows, startDrag } from '../support/lessons';
import {
  defineScreenshots,
  failRequests,
  stallRequests,
} from '../support/screenshots';

const LONG_TITLES = {
  uz: 'Oliy taʼlim muassasalariga kirish imtihonlariga tayyorgarlik: algebra va matematik analiz asoslari',
  ru: 'Подготовка к вступительным экзаменам: дифференциальное исчисление и начала математического анализа',
};

function waitForText(page: Page, text: string) {
  return expect(findText(page, text).first()).toBeVisible();
}

defineScreenshots(
  'courses and lessons',
  async ({ page, locale, t, capture }) => {
    const resumeCourses = await stallRequests(page, /^\/courses$/);
    await launchApp(
      page,
      await openAccount('teacher', SEEDED_TEACHER_EMAILS[locale]),
    );
    await expect(page.getByRole('progressbar')).toBeVisible();
    await capture('courses-loading');
    await resumeCourses();
    const restoreCourses = await failRequests(page, /^\/courses$/);
    await page.reload();
    await waitForText(page, t('courses.loadFailed'));
    await capture('courses-error');
    await restoreCourses();
    await pressButton(page, t('common.actions.retry'));
    await waitForText(page, SEEDED_COURSE_TITLES[locale]);
    await capture('courses');

    await openCourse(page, SEEDED_COURSE_TITLES[locale]);
    await page.getByRole('switch').nth(0).click();
    await page.getByRole('switch').nth(1).click();
    await waitForText(page, t('lessons.plan.saved', { total: 2 }));
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await capture('plan');
    await startDrag(
      page,
      page.getByLabel(t('lessons.reorder', { position: 3 })),
      22,
    );
    await capture('plan-dragging');
    await page.mouse.up();
    await waitForText(page, t('lessons.moveUp'));
    await capture('plan-row-menu');
    await pressButton(page, t('common.actions.close'));

    await findPlanRows(page).first().click();
    await waitForText(page, t('lessons.offline.status.saved'));
    await capture('lesson');
    await pressButton(page, t('common.actions.edit'));
    await waitForText(page, t('lessons.edit'));
    await capture('lesson-editor');

    await setAirplaneMode(page, true);
    await page.reload();
    await openCourse(page, SEEDED_COURSE_TITLES[locale]);
    await capture('plan-offline');
    await findPlanRows(page).nth(2).click();
    await waitForText(page, t('lessons.offline.notSavedTitle'));
    await capture('lesson-not-saved');
  },
);

defineScreenshots('first course', async ({ page, locale, t, capture }) => {
  const teacher = await openAccount('teacher');
  await launchApp(page, teacher);
  await waitForText(page, t('courses.completeProfile.title'));
  await capture('courses-empty');

  await teacher.request('PUT', '/me', {
    fullName: 'Dilnoza Karimova',
    specialty: 'Matematika',
  });
  await page.reload();
  await pressButton(page, t('courses.create'));
  await pressButton(page, t('common.actions.save'));
  await waitForText(page, t('common.validation.required'));
  await capture('course-editor');
  await page.getByLabel(t('courses.fields.title')).fill(LONG_TITLES[locale]);
  await page.getByRole('switch').click();
  await pressButton(page, t('common.actions.save'));
  await waitForText(page, t('lessons.plan.emptyTitle'));
  await expect(findText(page, t('common.saved'))).toBeHidden();
  await capture('plan-empty');
  await pressButton(page, t('lessons.add'));
  await capture('lesson-editor-new');
  await pressButton(page, t('common.actions.back'));
  await pressButton(page, t('courses.menu'));
  await pressButton(page, t('courses.delete.action'));
  await waitForText(page, t('courses.delete.message'));
  await capture('course-delete');
  await pressButton(page, t('common.actions.cancel'));
  await pressButton(page, t('common.actions.back'));
  await capture('courses-long-title');
});

defineScreenshots('lesson conflict', async ({ page, locale, t, capture }) => {
  const teacher = await createTeacher();
  const course = await createCourse(teacher);
  const title = LONG_TITLES[locale];
  const lesson = await createLesson(teacher, course, {
    title,
    topics: [title],
  });
  const restoreLesson = await failRequests(page, /^\/lessons\//);
  await launchApp(page, teacher);
  await openCourse(page, course.title);
  await findPlanRows(page).click();
  await waitForText(page, t('lessons.loadFailed'));
  await capture('lesson-error');
  await restoreLesson();
  await pressButton(page, t('common.actions.retry'));
  await waitForText(page, t('lessons.noBody'));
  await capture('lesson-long-title');

  await pressButton(page, t('common.actions.edit'));
  await page.getByLabel(t('lessons.fields.body')).fill('y = x² − 5x + 6');
  await teacher.request('PUT', `/lessons/${lesson.id}`, {
    title,
    body: 'y = x² − 4x + 3',
    scheduledAt: new Date().toISOString(),
    version: lesson.version,
  });
  await pressButton(page, t('common.actions.save'));
  await waitForText(page, t('lessons.conflict.title'));
  await capture('lesson-conflict');
});

defineScreenshots('loading course tabs', async ({ page, t, capture }) => {
  const teacher = await createTeacher();
  const course = await createCourse(teacher);
  const skeleton = page.getByRole('progressbar', { name: t('common.loading') });
  const stopStalling = await stallRequests(page, /\/(lessons|rating)$/);
  await launchApp(page, teacher);
  await openCourse(page, course.title);
  await skeleton.waitFor();
  await capture('plan-loading');
  await page.getByRole('tab', { name: t('common.tabs.Rating') }).click();
  await capture('rating-loading');

  await stopStalling();
  await failRequests(page, /\/lessons$/);
  await page.reload();
  await openCourse(page, course.title);
  await waitForText(page, t('lessons.plan.loadFailed'));
  await capture('plan-error');
});
