import { act, screen, waitFor } from '@testing-library/react-native';
import {
  addResults,
  addSubmission,
  buildAnsweredQuestion,
} from '../../../test/api/handlers/submissions';
import { apiServer } from '../../../test/api/server';
import { openScreen, renderApp } from '../../../test/renderApp';
import type { Submission } from '../../hooks/queries/submissions';
import { queryClient } from '../../services/queryClient';

const getSentReviews = () =>
  apiServer.getRequestBodies('put', '/submissions/{id}/review');
const getButton = (name: string) => screen.getByRole('button', { name });
const addSingleSubmission = (values: Partial<Submission> = {}) =>
  addSubmission(addResults(), 'Aziza Rahimova', values);

async function openReview({ id, testId }: Submission) {
  const { user } = await renderApp();
  await openScreen('SubmissionReview', { testId, submissionId: id });
  await screen.findByLabelText('Yakuniy ball');
  return {
    user,
    async typeScore(text: string) {
      await user.clear(screen.getByLabelText('Yakuniy ball'));
      await user.type(screen.getByLabelText('Yakuniy ball'), text);
    },
    async save() {
      await user.press(getButton('Saqlash'));
      await waitFor(() => expect(getSentReviews()).toHaveLength(1));
      return getSentReviews()[0];
    },
  };
}

it.each([
  '2: Tanlangan, toʻgʻri',
  '−2: Tanlangan, notoʻgʻri',
  '3: Toʻgʻri, tanlanmagan',
  '−3: Tanlanmagan',
])('marks the option "%s"', async label => {
  await openReview(
    addSingleSubmission({
      questions: [buildAnsweredQuestion({ selected: [0, 1], score: 0 })],
    }),
  );

  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

it('says that a question has no answer', async () => {
  await openReview(
    addSingleSubmission({
      questions: [buildAnsweredQuestion({ selected: [], score: 0 })],
    }),
  );

  expect(await screen.findByText('Javobsiz · 0 / 2')).toBeOnTheScreen();
});

it('sends a score typed as 7,5 as 7.5', async () => {
  const { typeScore, save } = await openReview(addSingleSubmission());

  await typeScore('7,5');

  expect(await save()).toMatchObject({ finalScore: 7.5 });
});

it.each(['7,555', '-1', 'abc', '99999999'])(
  'refuses the score %s at its field',
  async text => {
    const { user, typeScore } = await openReview(addSingleSubmission());
    await typeScore(text);

    await user.press(getButton('Saqlash'));

    expect(await screen.findByText(/Ballni 7 yoki/)).toBeOnTheScreen();
    expect(getSentReviews()).toEqual([]);
  },
);

it('says when the score exceeds the maximum', async () => {
  const { typeScore } = await openReview(addSingleSubmission());

  await typeScore('11');

  expect(screen.getByText(/Eng yuqori balldan \(10\)/)).toBeOnTheScreen();
});

it('resets an override to the auto score', async () => {
  const { user, save } = await openReview(
    addSingleSubmission({ finalScore: 9 }),
  );

  await user.press(getButton('Avtoballni qaytarish'));

  expect(await save()).toMatchObject({ finalScore: 7 });
});

it('clears the grade when it is pressed again', async () => {
  const { user, save } = await openReview(addSingleSubmission({ grade: 4 }));

  await user.press(screen.getByRole('radio', { name: 'Baho 4' }));

  expect(await save()).toMatchObject({ grade: null });
});

it('keeps the comment after a failed save', async () => {
  apiServer.fail('put', '/submissions/{id}/review');
  const { user, save } = await openReview(addSingleSubmission());
  await user.type(screen.getByLabelText('Izoh'), 'Yaxshi');

  await save();

  expect(await screen.findByText(/Serverda xatolik/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Izoh')).toHaveDisplayValue('Yaxshi');
});

it('asks before discarding an unsaved grade', async () => {
  const { user } = await openReview(addSingleSubmission());
  await user.press(screen.getByRole('radio', { name: 'Baho 5' }));

  await user.press(getButton('Orqaga'));

  expect(await screen.findByText('Oʻzgarishlar saqlanmagan')).toBeOnTheScreen();
});

it('does not navigate when a save ends after the teacher has left', async () => {
  const submission = addSingleSubmission();
  let respond = () => {};
  apiServer.handle(
    'put',
    '/submissions/{id}/review',
    () =>
      new Promise<Submission>(resolve => (respond = () => resolve(submission))),
  );
  const { user, save } = await openReview(submission);
  await save();
  await user.press(getButton('Orqaga'));
  await openScreen('TestResults', { testId: submission.testId });

  await act(async () => respond());
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));

  expect(await screen.findByText('Topshirdi')).toBeOnTheScreen();
});

describe('Save and next', () => {
  async function gradeLastOfThree() {
    const results = addResults();
    addSubmission(results, 'Aziza Rahimova', { state: 'reviewed' });
    addSubmission(results, 'Bekzod Aliyev');
    const { user } = await openReview(
      addSubmission(results, 'Jasur Toshmatov'),
    );
    await user.press(screen.getByRole('radio', { name: 'Baho 5' }));
    await user.press(
      await screen.findByRole('button', { name: 'Saqlash va keyingisi' }),
    );
    await screen.findByText('Bekzod Aliyev');
    return user;
  }

  afterEach(() => jest.restoreAllMocks());

  it('continues with an earlier submission that awaits review', async () => {
    await gradeLastOfThree();

    expect(screen.getByText(/2 tadan 2-ish/)).toBeOnTheScreen();
  });

  it('does not carry the grade over', async () => {
    await gradeLastOfThree();

    expect(screen.getByRole('radio', { name: 'Baho 5' })).not.toBeChecked();
  });

  it('ignores the second half of a double tap', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    const user = await gradeLastOfThree();

    await user.press(getButton('Saqlash'));

    expect(getButton('Saqlash')).not.toBeBusy();
    expect(getSentReviews()).toHaveLength(1);
  });
});
