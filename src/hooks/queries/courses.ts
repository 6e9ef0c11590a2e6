import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, fetchAllPages } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { queryClient } from '../../services/queryClient';
import { cancelUploads } from '../../store/uploads';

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

async function updateCourseList(
  update: (courses: Course[]) => Course[],
): Promise<void> {
  const { queryKey } = courseListQuery;
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Course[]>(queryKey, courses =>
    update(courses ?? []),
  );
  void invalidateCourses();
}

type CourseValues = Schemas['CourseRequest'] & { id: string };

/** Creates the course `id` if `isNew`, and otherwise updates it. The caller shows a failure. */
export function useSaveCourseMutation(
  isNew: boolean,
): UseMutationResult<Course, Error, CourseValues> {
  return useMutation({
    mutationFn: ({ id, ...body }) =>
      isNew
        ? api.post('/courses', { body: { id, ...body } })
        : api.put('/courses/{id}', { path: { id }, body }),
    onSuccess: saved =>
      updateCourseList(courses =>
        courses.some(course => course.id === saved.id)
          ? courses.map(course => (course.id === saved.id ? saved : course))
          : [saved, ...courses],
      ),
    meta: { isSilent: true },
  });
}

export function useDeleteCourseMutation(): UseMutationResult<
  void,
  Error,
  string
> {
  return useMutation({
    mutationFn: id => api.delete('/courses/{id}', { path: { id } }),
    onSuccess: (_, courseId) => {
      cancelUploads({ courseId });
      return updateCourseList(courses =>
        courses.filter(course => course.id !== courseId),
      );
    },
  });
}
