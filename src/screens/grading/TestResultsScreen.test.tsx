import { act, screen } from '@testing-library/react-native';
import {
  addResults,
  addSubmission,
  buildAnsweredQuestion,
  buildStudentSummary,
} from '../../../test/api/handlers/submissions';
import { apiServer } from '../../../test/api/server';
import { openScreen, renderApp } from '../../../test/renderApp';
import { socketServer } from '../../../test/socketServer';

async function openResults(results: ReturnType<typeof addResults>) {
  const app = await renderApp();
  await openScreen('TestResults', { testId: results.test.id });
  await screen.findByText('Topshirdi');
  return app;
}

it('shows submitted of enrolled and the average score', async () => {
  await openResults(
    addResults(
      { studentCount: 28, averageScore: 15.4 },
      { submissionCount: 24 },
    ),
  );

  expect(screen.getByText('24 / 28')).toBeOnTheScreen();
  expect(screen.getByText('15,4')).toBeOnTheScreen();
});

it('lists submissions that await review first', async () => {
  const results = addResults();
  addSubmission(results, 'Aziza Rahimova', { state: 'reviewed', grade: 5 });
  addSubmission(results, 'Jasur Toshmatov');

  await openResults(results);

  const [firstRow] = await screen.findAllByRole('button', {
    name: /Aziza|Jasur/,
  });
  expect(firstRow).toHaveTextContent(/Jasur/);
});

it('leaves a removed student out of the review queue', async () => {
  const results = addResults();
  addSubmission(results, 'Aziza Rahimova', { isStudentRemoved: true });
  addSubmission(results, 'Jasur Toshmatov');

  await openResults(results);

  expect(
    screen.getByRole('button', { name: 'Tekshirishni boshlash (1)' }),
  ).toBeOnTheScreen();
});

it('shows a submission that arrives by socket', async () => {
  const results = addResults();
  await openResults(results);

  const submission = addSubmission(results, 'Aziza Rahimova');
  await act(async () => socketServer.publish('submission:new', submission));

  expect(await screen.findByText('Aziza Rahimova')).toBeOnTheScreen();
});

it('refetches once for a burst of submissions', async () => {
  const results = addResults();
  await openResults(results);
  const countRequests = () =>
    apiServer.getRequestBodies('get', '/tests/{id}/results').length;
  const initialCount = countRequests();

  for (const name of ['Aziza', 'Bekzod', 'Jasur']) {
    await act(async () =>
      socketServer.publish('submission:new', addSubmission(results, name)),
    );
  }

  await screen.findByText('Jasur');
  expect(countRequests()).toBe(initialCount + 1);
});

it('lists the students who have not submitted', async () => {
  const student = {
    ...buildStudentSummary('Bekzod Aliyev'),
    hasOpenAttempt: true,
  };
  const { user } = await openResults(
    addResults({ missingStudents: [student] }),
  );

  await user.press(screen.getByRole('radio', { name: 'Topshirmaganlar' }));

  expect(await screen.findByText('Bekzod Aliyev')).toBeOnTheScreen();
  expect(screen.getByText('Testni boshlagan')).toBeOnTheScreen();
});

it('shows the share correct and the picks of each question', async () => {
  apiServer.handle('get', '/tests/{id}/question-stats', () => ({
    submissionCount: 4,
    items: [
      { ...buildAnsweredQuestion(), correctCount: 3, pickCounts: [4, 1, 3, 0] },
    ],
  }));
  const { user } = await openResults(addResults());

  await user.press(screen.getByRole('radio', { name: 'Savollar' }));

  expect(await screen.findByText('75% toʻgʻri')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('−2: notoʻgʻri variant, tanlaganlar: 1'),
  ).toBeOnTheScreen();
});

it('loads the results after Retry', async () => {
  apiServer.fail('get', '/tests/{id}/results', { once: true });
  const { user } = await renderApp();
  await openScreen('TestResults', {
    testId: addResults({ studentCount: 1 }).test.id,
  });

  await user.press(
    await screen.findByRole('button', { name: 'Qayta urinish' }),
  );

  expect(await screen.findByText('Topshirilgan ishlar yoʻq')).toBeOnTheScreen();
});

it('filters the submissions of a large course by name', async () => {
  const results = addResults({ studentCount: 300 });
  addSubmission(results, 'Aziza Rahimova');
  addSubmission(results, 'Jasur Toshmatov');
  const { user } = await openResults(results);

  await user.type(screen.getByLabelText('Oʻquvchini qidirish'), 'tosh');

  expect(screen.getByRole('button', { name: /Aziza|Jasur/ })).toHaveTextContent(
    /Jasur/,
  );
});

it('offers to invite students when the course has none', async () => {
  await openResults(addResults({ studentCount: 0 }));

  expect(
    await screen.findByRole('button', { name: 'Taklif qilish' }),
  ).toBeOnTheScreen();
});
