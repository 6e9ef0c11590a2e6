import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useCourseListQuery, type Course } from '../../hooks/queries/courses';
import {
  fetchLesson,
  getPlanOptions,
  lessonKeys,
  type LessonSummary,
} from '../../hooks/queries/lessons';
import { queryClient } from '../../services/queryClient';
import { isOnline } from '../../store/connection';
import { isCopyOutdated, useSavedLessons } from '../../store/savedLessons';

/** Returns the rows of all plans, or null while one of them is being fetched. */
function combinePlans(
  results: UseQueryResult<LessonSummary[]>[],
): LessonSummary[] | null {
  return results.some(result => result.isFetching)
    ? null
    : results.flatMap(result => result.data ?? []);
}

/** A lesson that is in no plan is requested too: its copy is removed only on the server's 404. */
function refreshSavedLessons(rows: LessonSummary[]): void {
  const rowsById = new Map(rows.map(row => [row.id, row]));
  for (const [lessonId, copy] of Object.entries(useSavedLessons.getState())) {
    const row = rowsById.get(lessonId);
    if (!row || isCopyOutdated(copy, row)) {
      // A failure keeps the old copy until the plans are fetched again.
      fetchLesson(lessonId).catch(() => undefined);
    }
  }
}

function removeDeletedPlans(courses: Course[]): void {
  queryClient.removeQueries({
    queryKey: lessonKeys.plans,
    type: 'inactive',
    predicate: ({ queryKey }) =>
      !courses.some(course => queryKey.includes(course.id)),
  });
}

/** Caches the plan of every course, opened or not, and keeps the saved lessons current. */
export function PlanSync(): null {
  const courses = useCourseListQuery().data;
  const rows = useQueries({
    queries: (courses ?? []).map(course => getPlanOptions(course.id)),
    combine: combinePlans,
  });

  useEffect(() => {
    if (courses && rows && isOnline()) {
      removeDeletedPlans(courses);
      refreshSavedLessons(rows);
    }
  }, [courses, rows]);

  return null;
}
