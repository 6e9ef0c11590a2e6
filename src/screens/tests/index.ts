import type { Area } from '../../navigation/types';

export type TestRoutes = { TestEditor: { courseId: string; testId?: string } };

export const testArea: Area = { screens: {} };
