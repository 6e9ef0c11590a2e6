import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, fetchAllPages } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { queryClient } from '../../services/queryClient';

export type Course = Schemas['CourseResponse'];

const courseListQuery = {
  queryKey: ['courses'],
  queryFn: ({ signal }: { signal: AbortSignal }) =>
    fetchAllPages(query => api.get('/courses', { query, signal })),
  meta: { persist: true },
};

export function useCourseListQuery(): UseQueryResult<Course[]> {
  return useQuery(courseListQuery);
}

/** Selects one course from the list. The data is null once the course is deleted. */
export function useCourseQuery(
  courseId: string,
): UseQueryResult<Course | null> {
  return useQuery({
    ...courseListQuery,
    select: courses => courses.find(course => course.id === courseId) ?? null,
  });
}

/** Call after a change to a course's counts or invite code. */
export function invalidateCourses(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: courseListQuery.queryKey });
}
