import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import {
  useDeleteInvitedContactMutation,
  useRemoveStudentMutation,
  useRestoreStudentMutation,
} from '../../hooks/queries/enrollments';
import { requireOnline } from '../../services/requireOnline';
import { requestConfirmation } from '../../store/confirmation';
import { showToast } from '../../store/toast';
import type { SheetAction } from '../ActionSheet';
import type { Member } from './members';

/** Returns a function that lists the menu of a member. */
export function useMemberActions(
  courseId: string,
): (member: Member) => SheetAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate: removeStudent } = useRemoveStudentMutation(courseId);
  const { mutate: restoreStudent } = useRestoreStudentMutation(courseId);
  const { mutate: deleteContact } = useDeleteInvitedContactMutation(courseId);

  async function confirmRemoval({ id, name }: Member): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('students.remove.title'),
      message: t('students.remove.message', { name }),
      confirmLabel: t('students.remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removeStudent(id, {
        onSuccess: () => showToast(t('students.remove.done')),
      });
    }
  }

  return member => {
    switch (member.state) {
      case 'active':
        return [
          {
            icon: ChartColumn,
            label: t('students.openResults'),
            onPress: () =>
              navigation.navigate('StudentResults', {
                courseId,
                studentId: member.id,
              }),
          },
          {
            icon: MessageCircle,
            label: t('students.openChat'),
            onPress: () =>
              navigation.navigate('Conversation', { studentId: member.id }),
          },
          {
            icon: UserMinus,
            label: t('students.remove.action'),
            isDestructive: true,
            onPress: requireOnline(() => confirmRemoval(member)),
          },
        ];
      case 'removed':
        return [
          {
            icon: UserCheck,
            label: t('students.restore.action'),
            description: t('students.restore.description'),
            onPress: () =>
              restoreStudent(member.id, {
                onSuccess: () => showToast(t('students.restore.done')),
              }),
          },
        ];
      case 'invited':
        return [
          {
            icon: UserX,
            label: t('students.dismissInvite.action'),
            description: t('students.dismissInvite.description'),
            isDestructive: true,
            onPress: () =>
              deleteContact(member.id, {
                onSuccess: () => showToast(t('students.dismissInvite.done')),
              }),
          },
        ];
    }
  };
}
