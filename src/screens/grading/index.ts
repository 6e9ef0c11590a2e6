import type { Area } from '../../navigation/types';

export type GradingRoutes = {
  TestResults: { testId: string };
  SubmissionReview: { submissionId: string };
  StudentResults: { courseId: string; studentId: string };
};

export const gradingArea: Area = { screens: {} };
