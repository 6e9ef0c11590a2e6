import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { invalidateCourses } from './courses';
import {
  invalidateGrading,
  storeReview,
  type SubmissionScore,
} from './submissions';
import { invalidateTests } from './tests';

/** Refreshes results and ratings, and the submission counts of courses and tests. */
export async function invalidateSubmissionViews(): Promise<void> {
  await Promise.all([
    invalidateGrading(),
    invalidateCourses(),
    invalidateTests(),
  ]);
}

export function useReviewMutation(
  id: string,
): UseMutationResult<SubmissionScore, Error, Schemas['ReviewRequest']> {
  return useMutation({
    mutationFn: body =>
      api.put('/submissions/{id}/review', { path: { id }, body }),
    onSuccess: score => {
      storeReview(score);
      void invalidateSubmissionViews();
    },
    meta: { isSilent: true },
  });
}
