import {
  queryOptions,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, fetchAllPages } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { queryClient } from '../../services/queryClient';
import { getRefetchDelay } from '../../services/testPhase';

export type Submission = Schemas['SubmissionResponse'];
export type SubmissionScore = Schemas['SubmissionScore'];
export type SubmissionSummary = Schemas['SubmissionSummary'];
export type TestResults = Schemas['CourseTestResults'] & {
  submissions: SubmissionSummary[];
};

/** The key prefix of every query that is derived from submissions. */
export const GRADING_KEY = 'grading';

const getResultsQuery = (id: string) =>
  queryOptions({
    queryKey: [GRADING_KEY, 'results', id],
    queryFn: async ({ signal }): Promise<TestResults> => {
      const [results, submissions] = await Promise.all([
        api.get('/tests/{id}/results', { path: { id }, signal }),
        fetchAllPages(query =>
          api.get('/tests/{id}/submissions', { path: { id }, query, signal }),
        ),
      ]);
      return { ...results, submissions };
    },
    refetchInterval: ({ state }) =>
      getRefetchDelay(state.data && [state.data.test]),
    meta: { persist: true },
  });

const getSubmissionQuery = (id: string) =>
  queryOptions({
    queryKey: [GRADING_KEY, 'submission', id],
    queryFn: ({ signal }) =>
      api.get('/submissions/{id}', { path: { id }, signal }),
  });

export function useTestResultsQuery(
  testId: string,
): UseQueryResult<TestResults> {
  return useQuery(getResultsQuery(testId));
}

export function useQuestionStatsQuery(
  id: string,
): UseQueryResult<Schemas['QuestionStatsResponse']> {
  return useQuery({
    queryKey: [GRADING_KEY, 'questionStats', id],
    queryFn: ({ signal }) =>
      api.get('/tests/{id}/question-stats', { path: { id }, signal }),
  });
}

export function useSubmissionQuery(
  submissionId: string,
): UseQueryResult<Submission> {
  return useQuery(getSubmissionQuery(submissionId));
}

export function prefetchSubmission(submissionId: string): Promise<void> {
  return queryClient.prefetchQuery(getSubmissionQuery(submissionId));
}

/** Refreshes results, submissions and ratings. */
export function invalidateGrading(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [GRADING_KEY] });
}

export function storeReview(score: SubmissionScore): void {
  queryClient.setQueryData(
    getSubmissionQuery(score.id).queryKey,
    submission => submission && { ...submission, ...score },
  );
  queryClient.setQueryData(
    getResultsQuery(score.testId).queryKey,
    results =>
      results && {
        ...results,
        submissions: results.submissions.map(submission =>
          submission.id === score.id ? { ...submission, ...score } : submission,
        ),
      },
  );
}
