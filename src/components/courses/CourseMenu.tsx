import { StackActions, useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDeleteCourseMutation,
  type Course,
} from '../../hooks/queries/courses';
import { requireOnline } from '../../services/requireOnline';
import { requestConfirmation } from '../../store/confirmation';
import { showToast } from '../../store/toast';
import { ActionSheet } from '../ActionSheet';
import { IconButton } from '../IconButton';

export interface CourseMenuProps {
  course: Course;
}

export function CourseMenu({ course }: CourseMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteMutation = useDeleteCourseMutation();
  const [isOpen, setIsOpen] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('courses.delete.title'),
      message: t('courses.delete.message'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
      requiredText: course.title,
    });
    if (isConfirmed) {
      deleteMutation.mutate(course.id, {
        onSuccess: () => {
          navigation.dispatch(StackActions.popTo('Main'));
          showToast(t('courses.delete.done'));
        },
      });
    }
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('courses.menu')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        title={course.title}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            icon: Pencil,
            label: t('courses.edit'),
            onPress: requireOnline(() =>
              navigation.navigate('CourseEditor', { courseId: course.id }),
            ),
          },
          {
            icon: Trash,
            label: t('courses.delete.action'),
            isDestructive: true,
            onPress: requireOnline(confirmDeletion),
          },
        ]}
      />
    </>
  );
}
