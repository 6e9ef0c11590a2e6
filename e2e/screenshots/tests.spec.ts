import {
  createCourse,
  createStudent,
  createTeacher,
} from '../support/accounts';
import {
  expect,
  findText,
  launchApp,
  openCourse,
  pressButton,
  setAirplaneMode,
} from '../support/app';
import { chooseFile } from '../support/questionBanks';
import {
  defineScreenshots,
  failRequests,
  stallRequests,
} from '../support/screenshots';
import {
  publishTest,
  ROOTS_QUESTION,
  submitTest,
} from '../support/submissions';

const DAY_MS = 86_400_000;
const LONG_TEXT =
  'Kvadrat tenglamalar va ularga keltiriladigan tenglamalar boʻyicha ikkinchi chorak yakuniy nazorat ishi';
const QUESTIONS = [
  {
    text: 'x² − 4x + 3 = 0 tenglamaning diskriminanti',
    options: ['4', '28'],
    correct: [0],
  },
  ROOTS_QUESTION,
  { text: LONG_TEXT, options: [LONG_TEXT, '−5'] },
];
const BANK = `Fizika, 8-sinf
1. Kuch birligi qaysi?
A) Joul
B) *Nyuton
C) Vatt
2. Suv necha gradusda qaynaydi?
A) 100
B) 90`;

function addDays(dayCount: number) {
  return new Date(
    Math.floor(Date.now() / DAY_MS + dayCount) * DAY_MS + DAY_MS / 2,
  ).toISOString();
}

defineScreenshots('tests tab and editor', async ({ page, t, capture }) => {
  const teacher = await createTeacher();
  const course = await createCourse(teacher);
  const schedule = {
    timeLimitMin: 25,
    opensAt: addDays(3),
    closesAt: addDays(4),
  };
  const closed = await publishTest(teacher, course, { title: 'Funksiyalar' });
  await teacher.request('POST', `/tests/${closed.id}/close`);
  await publishTest(teacher, course, { title: LONG_TEXT, ...schedule });
  const open = await publishTest(teacher, course, {
    closesAt: addDays(1),
    questions: QUESTIONS.slice(0, 2),
  });
  await submitTest(await createStudent(course), open, [[0], [0, 2]]);
  await teacher.request('POST', `/courses/${course.id}/tests`, {
    title: 'Viyet teoremasi',
    questions: QUESTIONS,
    ...schedule,
  });
  await launchApp(page, teacher);
  await openCourse(page, course.title, t('common.tabs.Tests'));
  await expect(findText(page, 'Viyet teoremasi')).toBeVisible();
  await capture('tests');

  await pressButton(page, /^Viyet teoremasi/);
  await expect(
    findText(page, t('tests.problems.no_correct_option')),
  ).toBeVisible();
  await capture('test-editor');
  await pressButton(page, /Qaysi sonlar/);
  await capture('test-editor-question');
  await pressButton(page, new RegExp(`^${t('tests.schedule.time')}:`));
  await expect(
    findText(page, t('tests.schedule.minutesHint')),
  ).toBeInViewport();
  await capture('test-editor-time-limit');
  await pressButton(page, t('common.actions.close'));
  await pressButton(page, t('tests.publish.action'));
  await capture('test-editor-faulty-question');
  await pressButton(page, t('common.actions.back'));

  await pressButton(page, /^Kvadrat tenglamalar\s*2/);
  await pressButton(page, t('tests.menu.label'));
  await expect(findText(page, t('tests.close.action'))).toBeInViewport();
  await capture('test-menu');
  await pressButton(page, t('tests.menu.view'));
  await expect(findText(page, t('tests.locked.notice'))).toBeVisible();
  await capture('test-locked');
  await pressButton(page, t('common.actions.back'));
  await pressButton(page, t('common.actions.back'));
  await setAirplaneMode(page, true);
  await capture('tests-offline');
});

defineScreenshots('question import', async ({ page, t, capture }) => {
  const teacher = await createTeacher();
  const course = await createCourse(teacher);
  const resumeRequests = await stallRequests(page, /\/tests$/);
  await launchApp(page, teacher);
  await openCourse(page, course.title, t('common.tabs.Tests'));
  await capture('tests-loading');
  await resumeRequests();
  const restoreRequests = await failRequests(page, /\/tests$/);
  await page.reload();
  await openCourse(page, course.title, t('common.tabs.Tests'));
  await expect(findText(page, t('tests.loadFailed'))).toBeVisible();
  await capture('tests-error');
  await restoreRequests();
  await pressButton(page, t('common.actions.retry'));
  await expect(findText(page, t('tests.empty.title'))).toBeVisible();
  await capture('tests-empty');

  await pressButton(page, t('tests.create'));
  await expect(findText(page, t('tests.editor.noQuestions'))).toBeVisible();
  await capture('test-editor-new');
  await pressButton(page, t('tests.import.title'));
  await capture('import');
  const fileButton = new RegExp(t('tests.import.chooseFile'));
  await chooseFile(page, fileButton, 'Savollar.doc', BANK);
  await expect(
    findText(page, t('tests.errors.unsupported_question_file')),
  ).toBeVisible();
  await capture('import-error');
  await chooseFile(page, fileButton, 'Savollar.txt', BANK);
  await expect(findText(page, t('tests.import.shuffle'))).toBeVisible();
  await capture('import-preview');
  await page
    .getByRole('radio', { name: t('tests.import.problems', { total: 2 }) })
    .click();
  await capture('import-preview-problems');
  await pressButton(page, t('tests.import.add', { count: 2 }));
  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('Nyuton'),
  );
  await page.reload();
  await openCourse(page, course.title, t('common.tabs.Tests'));
  await expect(findText(page, t('tests.unsaved.text'))).toBeVisible();
  await capture('tests-unsaved');
  await pressButton(page, t('tests.unsaved.action'));
  await expect(findText(page, t('tests.editor.restored'))).toBeVisible();
  await capture('test-editor-restored');
});
