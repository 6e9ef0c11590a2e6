import type { Area } from '../../navigation/types';

export type LessonRoutes = {
  Lesson: { courseId: string; lessonId: string };
  LessonEditor: { courseId: string; lessonId?: string };
};

export const lessonArea: Area = { screens: {} };
