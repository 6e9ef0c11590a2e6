import type { Schemas } from '../../../src/services/api/types';
import { apiServer, createPage } from '../server';

type Results = Schemas['CourseTestResults'];
type Submission = Schemas['SubmissionResponse'];

let allResults: Results[] = [];
let submissions: Submission[] = [];

export function buildStudentSummary(
  fullName: string,
): Schemas['StudentSummary'] {
  return { id: crypto.randomUUID(), fullName, avatarUrl: null };
}

export function buildAnsweredQuestion(
  values: Partial<Schemas['AnsweredQuestion']> = {},
): Schemas['AnsweredQuestion'] {
  return {
    id: crypto.randomUUID(),
    testId: crypto.randomUUID(),
    position: 0,
    text: 'x² − 5x + 6 = 0',
    options: ['2', '−2', '3', '−3'],
    correct: [0, 2],
    multi: true,
    points: 2,
    selected: [0, 2],
    score: 2,
    ...values,
  };
}

export function addResults(
  values: Partial<Omit<Results, 'test'>> = {},
  testValues: Partial<Results['test']> = {},
): Results {
  const results: Results = {
    test: {
      id: crypto.randomUUID(),
      courseId: crypto.randomUUID(),
      title: 'Kvadrat tenglamalar',
      timeLimitMin: null,
      opensAt: null,
      closesAt: null,
      status: 'published',
      phase: 'open',
      isLocked: true,
      createdAt: '2026-09-01T09:00:00Z',
      questionCount: 1,
      maxScore: 10,
      submissionCount: 0,
      pendingReviewCount: 0,
      ...testValues,
    },
    studentCount: 0,
    averageScore: null,
    missingStudents: [],
    ...values,
  };
  allResults.push(results);
  return results;
}

export function addSubmission(
  { test }: Results,
  studentName: string,
  values: Partial<Submission> = {},
): Submission {
  const student = buildStudentSummary(studentName);
  const submission: Submission = {
    id: crypto.randomUUID(),
    testId: test.id,
    courseId: test.courseId,
    testTitle: test.title,
    maxScore: test.maxScore,
    studentId: student.id,
    student,
    isStudentRemoved: false,
    answers: {},
    questions: [buildAnsweredQuestion()],
    autoScore: 7,
    finalScore: 7,
    grade: null,
    comment: null,
    state: 'submitted',
    submittedAt: '2026-09-02T09:00:00Z',
    ...values,
  };
  submissions.push(submission);
  return submission;
}

export function registerHandlers() {
  allResults = [];
  submissions = [];
  const getSubmission = (id?: string) =>
    submissions.find(submission => submission.id === id)!;
  apiServer.handle('get', '/tests/{id}/results', ({ path }) =>
    allResults.find(results => results.test.id === path.id)!,
  );
  apiServer.handle('get', '/tests/{id}/submissions', ({ path }) =>
    createPage(submissions.filter(({ testId }) => testId === path.id)),
  );
  apiServer.handle('get', '/submissions/{id}', ({ path }) =>
    getSubmission(path.id),
  );
  apiServer.handle('put', '/submissions/{id}/review', ({ path, body }) =>
    Object.assign(getSubmission(path.id), body, { state: 'reviewed' }),
  );
}
