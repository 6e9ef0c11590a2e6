import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

export interface NoStudentsProps {
  courseId: string;
}

/** The empty state of a test whose course has no active student. */
export function NoStudents({ courseId }: NoStudentsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Users}
      title={t('grading.missing.noStudents')}
      message={t('grading.missing.inviteHint')}
    >
      <Button
        icon={UserPlus}
        label={t('students.invite')}
        onPress={() => navigation.navigate('Invite', { courseId })}
      />
    </EmptyState>
  );
}
