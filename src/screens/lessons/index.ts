import { PlanSync } from '../../components/lessons/PlanSync';
import type { Area } from '../../navigation/types';
import { LessonEditorScreen } from './LessonEditorScreen';
import { LessonScreen } from './LessonScreen';

export type LessonRoutes = {
  Lesson: { courseId: string; lessonId: string };
  LessonEditor: { courseId: string; lessonId?: string };
};

export const lessonArea: Area = {
  screens: { Lesson: LessonScreen, LessonEditor: LessonEditorScreen },
  sessionComponents: [PlanSync],
};
