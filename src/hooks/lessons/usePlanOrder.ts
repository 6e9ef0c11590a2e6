import { useState } from 'react';
import {
  applyOrder,
  useLessonOrderMutation,
  type LessonSummary,
} from '../queries/lessons';

export interface PlanOrder {
  lessons: LessonSummary[];
  moveLesson(fromIndex: number, toIndex: number): void;
}

/** Shows a move at once, and returns to the order of `plan` when its request has settled. */
export function usePlanOrder(
  courseId: string,
  plan: LessonSummary[],
): PlanOrder {
  const orderMutation = useLessonOrderMutation(courseId);
  const [pendingIds, setPendingIds] = useState<string[] | null>(null);
  const lessons = pendingIds ? applyOrder(plan, pendingIds) : plan;

  function moveLesson(fromIndex: number, toIndex: number): void {
    const previousLessonIds = lessons.map(lesson => lesson.id);
    const lessonIds = [...previousLessonIds];
    lessonIds.splice(toIndex, 0, ...lessonIds.splice(fromIndex, 1));
    setPendingIds(lessonIds);
    // A callback passed to `mutate` runs for the latest call only.
    orderMutation.mutate(
      { lessonIds, previousLessonIds },
      { onSettled: () => setPendingIds(null) },
    );
  }

  return { lessons, moveLesson };
}
