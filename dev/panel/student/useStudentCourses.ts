import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '../../../src/services/api/types';
import { POLL_INTERVAL_MS } from '../api';
import { useStudent } from './StudentContext';

export function useStudentCourses(): UseQueryResult<
  Schemas['StudentCourseResponse'][]
> {
  const { api, accountId } = useStudent();
  return useQuery({
    queryKey: ['courses', accountId],
    async queryFn() {
      const { data } =
        await api.get<Schemas['StudentCoursePage']>('/student/courses');
      return data.items;
    },
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** Returns each teacher of the student's active courses once. */
export function useStudentTeachers(): Schemas['StudentCourseResponse']['teacher'][] {
  const entries = (useStudentCourses().data ?? [])
    .filter(course => course.status === 'active')
    .map(({ teacher }) => [teacher.id, teacher] as const);
  return [...new Map(entries).values()];
}
