import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { GRADING_KEY } from './submissions';

export type Rating = Schemas['RatingResponse'];
export type RatingRow = Schemas['RatingRow'];
export type StudentResults = Schemas['StudentResultsResponse'];

export function useRatingQuery(id: string): UseQueryResult<Rating> {
  return useQuery({
    queryKey: [GRADING_KEY, 'rating', id],
    queryFn: ({ signal }) =>
      api.get('/courses/{id}/rating', { path: { id }, signal }),
    meta: { persist: true },
  });
}

export function useStudentResultsQuery(
  courseId: string,
  studentId: string,
): UseQueryResult<StudentResults> {
  return useQuery({
    queryKey: [GRADING_KEY, 'studentResults', courseId, studentId],
    queryFn: ({ signal }) =>
      api.get('/courses/{id}/students/{studentId}/results', {
        path: { id: courseId, studentId },
        signal,
      }),
  });
}
