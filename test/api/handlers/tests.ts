import type { Schemas } from '../../../src/services/api/types';
import { apiServer, createPage } from '../server';

type CourseTest = Schemas['CourseTestResponse'];

let tests: CourseTest[] = [];

function storeQuestions(
  test: CourseTest,
  questions: Schemas['QuestionRequest'][],
) {
  test.questions = questions.map((question, position) => ({
    correct: [],
    multi: false,
    ...question,
    id: crypto.randomUUID(),
    testId: test.id,
    position,
    points: Number(question.points ?? 1),
  }));
  test.questionCount = questions.length;
  test.maxScore = test.questions.reduce((sum, { points }) => sum + points, 0);
  return test;
}

export function addTest(
  values: Partial<Schemas['CourseTestSummary']> & { courseId: string },
  questions: Schemas['QuestionRequest'][] = [
    { text: '2 + 2', options: ['3', '4', '5'], correct: [1] },
  ],
): CourseTest {
  const test: CourseTest = {
    id: crypto.randomUUID(),
    title: 'Kvadrat tenglamalar',
    timeLimitMin: null,
    opensAt: null,
    closesAt: null,
    status: 'draft',
    phase: 'draft',
    isLocked: false,
    createdAt: '2026-09-01T09:00:00Z',
    questionCount: 0,
    maxScore: 0,
    submissionCount: 0,
    pendingReviewCount: 0,
    questions: [],
    ...values,
  };
  tests.unshift(test);
  return storeQuestions(test, questions);
}

function findTest(id?: string) {
  return tests.find(test => test.id === id)!;
}

export function registerHandlers() {
  tests = [];
  apiServer.handle('get', '/courses/{id}/tests', ({ path }) =>
    createPage(tests.filter(test => test.courseId === path.id)),
  );
  apiServer.handle(
    'post',
    '/courses/{id}/tests',
    ({ path, body: { questions = [], ...values } }) =>
      addTest({ courseId: path.id!, ...values }, questions),
  );
  apiServer.handle('get', '/tests/{id}', ({ path }) => findTest(path.id));
  apiServer.handle(
    'put',
    '/tests/{id}',
    ({ path, body: { questions = [], ...values } }) =>
      storeQuestions(Object.assign(findTest(path.id), values), questions),
  );
  apiServer.handle('delete', '/tests/{id}', ({ path }) => {
    tests = tests.filter(test => test.id !== path.id);
  });
  apiServer.handle('post', '/tests/{id}/publish', ({ path }) =>
    Object.assign(findTest(path.id), {
      status: 'published',
      phase: 'open',
    } as const),
  );
  apiServer.handle('post', '/tests/{id}/close', ({ path }) =>
    Object.assign(findTest(path.id), {
      status: 'closed',
      phase: 'closed',
    } as const),
  );
  apiServer.handle('post', '/tests/{id}/duplicate', ({ path, query }) => {
    const { questions } = findTest(path.id);
    return addTest(
      {
        courseId: query.get('courseId')!,
        id: query.get('copyId')!,
        title: query.get('title')!,
      },
      questions,
    );
  });
}
