import { screen, waitFor } from '@testing-library/react-native';
import { addCourse } from '../../../test/api/handlers/courses';
import {
  addResults,
  addSubmission,
  buildStudentSummary,
} from '../../../test/api/handlers/submissions';
import { apiServer } from '../../../test/api/server';
import { openScreen, renderApp } from '../../../test/renderApp';
import type { Rating, RatingRow } from '../../hooks/queries/rating';

function buildRow(
  name: string,
  rank: number,
  totalPoints: number,
  averageGrade: number | null = null,
): RatingRow {
  return {
    student: buildStudentSummary(name),
    rank,
    totalPoints,
    averageGrade,
  };
}

const ROWS = [
  buildRow('Shahzoda', 1, 96, 4.5),
  buildRow('Aziza', 2, 91),
  buildRow('Zarina', 2, 91, 5),
  buildRow('Oʻktam', 4, 87, 3),
];
const DISTRIBUTION = [
  { minPoints: 0, maxPoints: 50, studentCount: 0 },
  { minPoints: 50, maxPoints: 100, studentCount: 4 },
];

async function openRating(
  rating: Rating = { items: ROWS, distribution: DISTRIBUTION },
) {
  apiServer.handle('get', '/courses/{id}/rating', () => rating);
  const course = addCourse();
  const app = await renderApp();
  await openScreen('CourseDetail', { courseId: course.id, tab: 'Rating' });
  return app;
}

const findButton = (name: string | RegExp) =>
  screen.findByRole('button', { name });
const findRows = () => screen.findAllByRole('button', { name: /^\d+-oʻrin/ });

it('shows rank, total and average grade', async () => {
  await openRating();

  expect(
    await findButton('1-oʻrin, Shahzoda, ball: 96, oʻrtacha baho: 4,5'),
  ).toBeOnTheScreen();
});

it('announces the sorted column and its direction', async () => {
  const { user } = await openRating();

  await user.press(await findButton('Oʻquvchi'));

  expect(await findButton('Oʻquvchi, oʻsish tartibida')).toBeOnTheScreen();
});

it('describes the chart in text', async () => {
  await openRating();

  expect(
    await screen.findByRole('img', {
      name: '0 dan 50 gacha ball: 0 oʻquvchi; 50 dan 100 gacha ball: 4 oʻquvchi',
    }),
  ).toBeOnTheScreen();
});

it('shows no chart without students', async () => {
  await openRating({ items: [], distribution: [] });

  expect(await screen.findByText('Reyting hali boʻsh')).toBeOnTheScreen();
  expect(screen.queryByText('Ballar taqsimoti')).toBeNull();
});

it('mounts only some rows of 3,000 students', async () => {
  const items = Array.from({ length: 3000 }, (_, index) =>
    buildRow(`Student ${index}`, 1, 0),
  );

  await openRating({ items, distribution: DISTRIBUTION });

  expect((await findRows()).length).toBeLessThan(60);
});

it("opens a student's results by test from a row", async () => {
  const submission = addSubmission(addResults(), 'Shahzoda', {
    state: 'reviewed',
    grade: 4,
  });
  apiServer.handle('get', '/courses/{id}/students/{studentId}/results', () => ({
    ...ROWS[0]!,
    studentCount: 4,
    items: [
      {
        testId: submission.testId,
        title: 'Parabola',
        maxScore: 10,
        submission,
      },
      {
        testId: crypto.randomUUID(),
        title: 'Progressiya',
        maxScore: 20,
        submission: null,
      },
    ],
  }));
  const { user } = await openRating();

  await user.press(await findButton(/Shahzoda/));

  expect(await findButton(/Parabola/)).toHaveTextContent(/7 \/ 10Baho 4/);
  expect(screen.getByText('Topshirilmagan')).toBeOnTheScreen();
});

describe('export', () => {
  it('shares the workbook under the title of the course', async () => {
    const { user, device } = await openRating();

    await user.press(await findButton('Excelga eksport qilish'));

    await waitFor(() =>
      expect(device.sharing.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ name: 'Algebra, 9-A – Reyting.xlsx' }),
      ),
    );
  });

  it('does not share an earlier workbook after a failed download', async () => {
    const { user, device } = await openRating();
    device.files.sizesByKey.set('rating.xlsx', 1024);
    device.files.download.mockResolvedValue({ status: 503, body: '' });

    await user.press(await findButton('Excelga eksport qilish'));

    expect(await screen.findByText(/Server vaqtincha/)).toBeOnTheScreen();
    expect(device.sharing.shareFile).not.toHaveBeenCalled();
  });
});

it('keeps the rank of a student found by search', async () => {
  const leaders = Array.from({ length: 40 }, (_, index) =>
    buildRow(`Aziza ${index}`, 1, 90),
  );
  const { user } = await openRating({
    items: [...leaders, buildRow('Zarina', 41, 5)],
    distribution: DISTRIBUTION,
  });

  await user.type(await screen.findByLabelText('Oʻquvchini qidirish'), 'zar');

  expect(screen.getByRole('button', { name: /-oʻrin, / })).toHaveAccessibleName(
    /^41-oʻrin, Zarina/,
  );
});
