import type { Area } from '../../navigation/types';

export type CourseRoutes = { CourseEditor: { courseId: string } | undefined };

export const courseArea: Area = { screens: {} };
