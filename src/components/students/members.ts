import type { Enrollment, Roster } from '../../hooks/queries/enrollments';
import { i18n } from '../../i18n';
import { formatDate, formatPersonName } from '../../i18n/format';
import { formatPhone } from '../../utils/phone';
import type { AvatarProps } from '../Avatar';

/** A row of the Students tab. An invited member is a phone contact, not a student. */
export interface Member {
  id: string;
  state: MemberState;
  name: string;
  person: AvatarProps['person'];
  phone?: string;
  joinedAt?: string;
}

export type MemberState = Enrollment['state'];

export function listMembers(
  { enrollments, invitedContacts }: Roster,
  state: MemberState,
): Member[] {
  if (state === 'invited') {
    return invitedContacts.map(({ id, name, phone }) => ({
      id,
      state,
      name: formatPersonName({ fullName: name }),
      person: { id: phone, fullName: name },
      phone,
    }));
  }
  return enrollments
    .filter(enrollment => enrollment.state === state)
    .map(({ student, joinedAt }) => ({
      id: student.id,
      state,
      name: formatPersonName(student),
      joinedAt,
      person: student,
    }));
}

/** Only mounted rows call it, because formatting every member's date dominates a long list. */
export function formatMemberCaption({
  state,
  phone,
  joinedAt,
}: Member): string {
  if (phone) {
    return formatPhone(phone);
  }
  return state === 'active'
    ? i18n.t('students.joined', { date: formatDate(joinedAt) })
    : i18n.t('students.removedCaption');
}
