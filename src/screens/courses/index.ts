import type { Area } from '../../navigation/types';
import { CourseEditorScreen } from './CourseEditorScreen';

export type CourseRoutes = { CourseEditor: { courseId: string } | undefined };

export const courseArea: Area = {
  screens: { CourseEditor: CourseEditorScreen },
};
