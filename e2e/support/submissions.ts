/** Tests and submissions, created over HTTP. */
import type { Schemas } from '../../src/services/api/types';
import type { Account } from './accounts';

export const ROOTS_QUESTION: Schemas['QuestionRequest'] = {
  text: 'Qaysi sonlar x² − 5x + 6 = 0 tenglamaning ildizi?',
  options: ['2', '−2', '3'],
  correct: [0, 2],
  multi: true,
  points: 2,
};

export async function publishTest(
  teacher: Account,
  course: { id: string },
  values: Partial<Schemas['CourseTestCreateRequest']> = {},
): Promise<Schemas['CourseTestResponse']> {
  const draft = await teacher.request('POST', `/courses/${course.id}/tests`, {
    title: 'Kvadrat tenglamalar',
    questions: [ROOTS_QUESTION],
    ...values,
  });
  return teacher.request('POST', `/tests/${draft.id}/publish`);
}

/** Starts an attempt and submits `selections`, which has option indexes in question order. */
export async function submitTest(
  student: Account,
  courseTest: { id: string },
  selections: number[][],
): Promise<Schemas['SubmissionReceipt']> {
  const route = `/student/tests/${courseTest.id}`;
  const { questions } = await student.request<Schemas['AttemptResponse']>(
    'POST',
    `${route}/attempt`,
  );
  const answers = Object.fromEntries(
    questions.map((question, index) => [question.id, selections[index] ?? []]),
  );
  return student.request('POST', `${route}/submission`, { answers });
}
