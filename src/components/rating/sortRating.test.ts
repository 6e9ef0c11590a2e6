import { buildStudentSummary } from '../../../test/api/handlers/submissions';
import type { RatingRow } from '../../hooks/queries/rating';
import {
  INITIAL_SORT,
  sortRating,
  toggleSort,
  type RatingColumn,
} from './sortRating';

const ROWS: RatingRow[] = [
  {
    student: buildStudentSummary('Shahzoda'),
    rank: 1,
    totalPoints: 96,
    averageGrade: 4.5,
  },
  {
    student: buildStudentSummary('Zarina'),
    rank: 2,
    totalPoints: 91,
    averageGrade: 5,
  },
  {
    student: buildStudentSummary('aziza'),
    rank: 2,
    totalPoints: 91,
    averageGrade: null,
  },
  {
    student: buildStudentSummary('Oʻktam'),
    rank: 4,
    totalPoints: 87,
    averageGrade: 3,
  },
];

it.each<[RatingColumn, boolean, string]>([
  ['student', false, 'aziza Zarina Oʻktam Shahzoda'],
  ['student', true, 'Shahzoda Oʻktam Zarina aziza'],
  ['rank', false, 'Shahzoda aziza Zarina Oʻktam'],
  ['totalPoints', true, 'Shahzoda aziza Zarina Oʻktam'],
  ['totalPoints', false, 'Oʻktam aziza Zarina Shahzoda'],
  ['averageGrade', true, 'Zarina Shahzoda Oʻktam aziza'],
  ['averageGrade', false, 'Oʻktam Shahzoda Zarina aziza'],
])('sorts by %s, descending: %s', (column, isDescending, expectedNames) => {
  const rows = sortRating(ROWS, { column, isDescending }, 'uz');

  expect(rows.map(row => row.student.fullName).join(' ')).toBe(expectedNames);
});

it('keeps the ranks of tied students when sorted by name', () => {
  const rows = sortRating(
    ROWS,
    { column: 'student', isDescending: false },
    'uz',
  );

  expect(rows.map(row => row.rank)).toEqual([2, 2, 4, 1]);
});

it('sorts Ё within the Russian alphabet', () => {
  const rows = ['Яна', 'Ёкуб', 'Анна', 'Жасур'].map(name => ({
    ...ROWS[0]!,
    student: buildStudentSummary(name),
  }));

  const sortedRows = sortRating(
    rows,
    { column: 'student', isDescending: false },
    'ru',
  );

  expect(sortedRows.map(row => row.student.fullName)).toEqual([
    'Анна',
    'Ёкуб',
    'Жасур',
    'Яна',
  ]);
});

it('reverses the current column', () => {
  expect(toggleSort(INITIAL_SORT, 'totalPoints').isDescending).toBe(false);
});
