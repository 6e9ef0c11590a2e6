import { GradingSync } from '../../components/grading/GradingSync';
import type { Area } from '../../navigation/types';
import { StudentResultsScreen } from './StudentResultsScreen';
import { SubmissionReviewScreen } from './SubmissionReviewScreen';
import { TestResultsScreen } from './TestResultsScreen';

export type GradingRoutes = {
  TestResults: { testId: string };
  SubmissionReview: { testId: string; submissionId: string };
  StudentResults: { courseId: string; studentId: string };
};

export const gradingArea: Area = {
  screens: {
    TestResults: TestResultsScreen,
    SubmissionReview: SubmissionReviewScreen,
    StudentResults: StudentResultsScreen,
  },
  sessionComponents: [GradingSync],
};
