import type { SubmissionSummary } from '../../hooks/queries/submissions';

export function isAwaitingReview(submission: SubmissionSummary): boolean {
  return submission.state === 'submitted' && !submission.isStudentRemoved;
}

/** Returns the submissions awaiting review that follow `currentId`, then those before it. */
export function listUpcomingReviews(
  submissions: SubmissionSummary[],
  currentId: string,
): SubmissionSummary[] {
  const currentIndex = submissions.findIndex(({ id }) => id === currentId);
  return [
    ...submissions.slice(currentIndex + 1),
    ...submissions.slice(0, Math.max(currentIndex, 0)),
  ].filter(isAwaitingReview);
}
