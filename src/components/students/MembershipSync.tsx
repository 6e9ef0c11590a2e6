import { invalidateMembership } from '../../hooks/queries/enrollments';
import { useServerEvent } from '../../hooks/useServerEvent';

/** Shows a student's joining at once, on whichever screen is open. */
export function MembershipSync(): null {
  useServerEvent('enrollment:changed', ({ courseId }) =>
    invalidateMembership(courseId),
  );
  return null;
}
