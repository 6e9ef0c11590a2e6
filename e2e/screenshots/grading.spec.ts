import {
  createCourse,
  createStudent,
  createTeacher,
  openAccount,
  SEEDED_TEACHER_EMAILS,
} from '../support/accounts';
import {
  findText,
  launchApp,
  openCourse,
  openTab,
  pressButton,
  setAirplaneMode,
} from '../support/app';
import {
  defineScreenshots,
  failRequests,
  stallRequests,
} from '../support/screenshots';
import { publishTest, submitTest } from '../support/submissions';

const SEEDED_TITLES = {
  uz: { course: 'Algebra, 9-A', test: 'Kvadrat tenglamalar' },
  ru: { course: 'Физика, 10-Б', test: 'Законы Ньютона' },
};
const LONG_NAME = 'Abdurahmonova Muhabbatxon Shohruhmirzo qizi Toshpoʻlatova';
const LONG_TEXT =
  'Ikki nomaʼlumli chiziqli va kvadrat tenglamalar sistemalarini oʻrniga qoʻyish usuli bilan yechish';

defineScreenshots(
  'results and review',
  async ({ page, locale, t, capture }) => {
    const titles = SEEDED_TITLES[locale];
    await launchApp(
      page,
      await openAccount('teacher', SEEDED_TEACHER_EMAILS[locale]),
    );
    await openCourse(page, titles.course, t('common.tabs.Tests'));
    await page.getByRole('button', { name: titles.test }).first().click();
    const newRows = page.getByRole('button', {
      name: new RegExp(`${t('grading.state.new')}$`),
    });
    await newRows.first().waitFor();
    await capture('test-results');

    await page
      .getByRole('radio', { name: t('grading.results.sections.questions') })
      .click();
    await findText(page, t('grading.question', { number: 1 })).waitFor();
    await capture('test-results-questions');

    await page
      .getByRole('radio', { name: t('grading.results.sections.missing') })
      .click();
    await findText(page, t('grading.missing.notStarted')).first().waitFor();
    await capture('test-results-missing');

    await page
      .getByRole('radio', { name: t('grading.results.sections.submissions') })
      .click();
    await newRows.nth(1).click();
    const scoreInput = page.getByRole('textbox', {
      name: t('grading.review.finalScore'),
    });
    await page
      .getByRole('radio', { name: t('grading.state.graded', { grade: 4 }) })
      .click();
    await capture('submission-review');

    await scoreInput.fill('21,5');
    await capture('submission-review-bonus');

    await scoreInput.fill('7,555');
    await pressButton(page, t('grading.review.saveAndNext'));
    await findText(page, t('grading.errors.invalid_score')).waitFor();
    await capture('submission-review-invalid');
  },
);

defineScreenshots('rating', async ({ page, locale, t, capture }) => {
  await launchApp(
    page,
    await openAccount('teacher', SEEDED_TEACHER_EMAILS[locale]),
  );
  const stopFailing = await failRequests(page, /\/rating$/);
  await openCourse(page, SEEDED_TITLES[locale].course, t('common.tabs.Rating'));
  await findText(page, t('rating.loadFailed')).waitFor();
  await capture('rating-error');

  await stopFailing();
  await pressButton(page, t('common.actions.retry'));
  await findText(page, t('rating.chart.title')).waitFor();
  await capture('rating');

  await pressButton(page, t('rating.columns.averageGrade'));
  await setAirplaneMode(page, true);
  await findText(page, t('common.offline')).last().waitFor();
  await capture('rating-offline');

  await setAirplaneMode(page, false);
  await page
    .getByRole('button', { name: /: \d,\d+$/ })
    .first()
    .click();
  await page
    .getByRole('button', { name: SEEDED_TITLES[locale].test })
    .or(findText(page, t('grading.student.notSubmitted')))
    .first()
    .waitFor();
  await capture('student-results');
});

defineScreenshots('empty and loading results', async ({ page, t, capture }) => {
  const teacher = await createTeacher();
  const course = await createCourse(teacher);
  const courseTest = await publishTest(teacher, course);
  await launchApp(page, teacher);
  await openCourse(page, course.title, t('common.tabs.Rating'));
  await findText(page, t('rating.empty.title')).waitFor();
  await capture('rating-empty');

  await openTab(page, t('common.tabs.Tests'));
  await page.getByRole('button', { name: courseTest.title }).first().click();
  await findText(page, t('grading.missing.noStudents')).waitFor();
  await capture('test-results-no-students');

  await createStudent(course);
  await findText(page, t('grading.results.empty.title')).waitFor();
  await capture('test-results-empty');

  const otherTest = await publishTest(teacher, course, { title: 'Parabola' });
  const stopStalling = await stallRequests(page, /\/results$/);
  await page.reload();
  await openCourse(page, course.title, t('common.tabs.Tests'));
  await page.getByRole('button', { name: otherTest.title }).first().click();
  await page.getByRole('progressbar', { name: t('common.loading') }).waitFor();
  await capture('test-results-loading');

  await stopStalling();
  await failRequests(page, /\/results$/);
  await page.reload();
  await openCourse(page, course.title, t('common.tabs.Tests'));
  await page.getByRole('button', { name: otherTest.title }).first().click();
  await findText(page, t('grading.results.loadFailed')).waitFor();
  await capture('test-results-error');
});

defineScreenshots('results with long text', async ({ page, t, capture }) => {
  const teacher = await createTeacher();
  const course = await createCourse(teacher);
  const courseTest = await publishTest(teacher, course, {
    title: LONG_TEXT,
    questions: [
      {
        text: LONG_TEXT,
        options: ['(2; 3)', LONG_TEXT, '(3; 2)'],
        correct: [0, 2],
        points: 999.75,
      },
    ],
  });
  await submitTest(await createStudent(course, LONG_NAME), courseTest, [
    [0, 1],
  ]);
  await submitTest(await createStudent(course), courseTest, [[0, 2]]);
  await launchApp(page, teacher);
  await openCourse(page, course.title, t('common.tabs.Rating'));
  const studentRow = page.getByRole('button', { name: LONG_NAME });
  await studentRow.waitFor();
  await capture('rating-long-text');

  await openTab(page, t('common.tabs.Tests'));
  await page.getByRole('button', { name: LONG_TEXT }).first().click();
  await findText(page, t('grading.results.averageScore')).waitFor();
  await capture('test-results-long-text');

  await studentRow.click();
  await findText(page, t('grading.review.options.pickedWrong')).waitFor();
  await capture('submission-review-long-text');
});
