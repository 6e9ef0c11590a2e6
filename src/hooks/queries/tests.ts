import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, fetchAllPages } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { queryClient } from '../../services/queryClient';
import { getRefetchDelay } from '../../services/testPhase';
import { invalidateCourses } from './courses';
import { invalidateGrading } from './submissions';

export type TestSummary = Schemas['CourseTestSummary'];
export type CourseTest = Schemas['CourseTestResponse'];

const SAVE_TIMEOUT_MS = 60_000;

const testKeys = {
  all: ['tests'],
  list: (courseId: string) => ['tests', 'list', courseId],
  detail: (testId?: string) => ['tests', 'detail', testId],
};

export function useTestListQuery(id: string): UseQueryResult<TestSummary[]> {
  return useQuery({
    queryKey: testKeys.list(id),
    queryFn: ({ signal }) =>
      fetchAllPages(query =>
        api.get('/courses/{id}/tests', { path: { id }, query, signal }),
      ),
    refetchInterval: query => getRefetchDelay(query.state.data),
    meta: { persist: true },
  });
}

/** Refetches on every mount, because an attempt locks a test without an event. */
export function useTestQuery(id?: string): UseQueryResult<CourseTest> {
  return useQuery({
    queryKey: testKeys.detail(id),
    queryFn: id
      ? ({ signal }) => api.get('/tests/{id}', { path: { id }, signal })
      : skipToken,
    refetchOnMount: 'always',
    refetchInterval: ({ state }) => getRefetchDelay(state.data && [state.data]),
  });
}

/** Call after a change to a test's submission counts. */
export function invalidateTests(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: testKeys.all });
}

function invalidateSummaries(courseId: string): void {
  void queryClient.invalidateQueries({ queryKey: testKeys.list(courseId) });
  void invalidateGrading();
  // Close submits open attempts, which changes the course's pendingReviewCount.
  void invalidateCourses();
}

async function storeTest(test: CourseTest): Promise<void> {
  const queryKey = testKeys.detail(test.id);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, test);
  invalidateSummaries(test.courseId);
}

/** A refusal usually means that the cached test is out of date. */
const writeOptions = {
  onSuccess: storeTest,
  onError: () => {
    void invalidateTests();
  },
};

interface SaveVariables {
  id: string;
  courseId: string;
  isNew: boolean;
  body: Schemas['CourseTestRequest'];
}

export function useSaveTestMutation(): UseMutationResult<
  CourseTest,
  Error,
  SaveVariables
> {
  return useMutation({
    mutationFn: async ({ id, courseId, isNew, body }) => {
      if (isNew) {
        // The server ignores the body of a retried creation, so the update carries the content.
        await api.post('/courses/{id}/tests', {
          path: { id: courseId },
          body: { id, title: body.title },
        });
      }
      return api.put('/tests/{id}', {
        path: { id },
        body,
        timeoutMs: SAVE_TIMEOUT_MS,
      });
    },
    ...writeOptions,
  });
}

export function usePublishTestMutation(): UseMutationResult<
  CourseTest,
  Error,
  string
> {
  return useMutation({
    mutationFn: id => api.post('/tests/{id}/publish', { path: { id } }),
    ...writeOptions,
  });
}

export function useCloseTestMutation(): UseMutationResult<
  CourseTest,
  Error,
  string
> {
  return useMutation({
    mutationFn: id => api.post('/tests/{id}/close', { path: { id } }),
    ...writeOptions,
  });
}

export function useDuplicateTestMutation(): UseMutationResult<
  CourseTest,
  Error,
  { id: string; copyId: string; courseId: string; title: string }
> {
  return useMutation({
    mutationFn: ({ id, ...query }) =>
      api.post('/tests/{id}/duplicate', { path: { id }, query }),
    ...writeOptions,
  });
}

export function useDeleteTestMutation(): UseMutationResult<
  void,
  Error,
  TestSummary
> {
  return useMutation({
    mutationFn: ({ id }) => api.delete('/tests/{id}', { path: { id } }),
    onSuccess: (_, { id, courseId }) => {
      const queryKey = testKeys.list(courseId);
      queryClient.setQueryData<TestSummary[]>(queryKey, tests =>
        tests?.filter(test => test.id !== id),
      );
      void queryClient.invalidateQueries({ queryKey });
    },
    onError: writeOptions.onError,
  });
}
