import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components/ActionSheet';
import { requireOnline } from '../../services/requireOnline';
import { requestConfirmation } from '../../store/confirmation';
import { showToast } from '../../store/toast';
import {
  useDeleteLessonMutation,
  type LessonSummary,
} from '../queries/lessons';

/** The Edit and Delete actions of the plan's menu and of the lesson view. */
export function useLessonActions(
  lesson: Pick<LessonSummary, 'id' | 'courseId'>,
  onDeleted?: () => void,
): Record<'editAction' | 'deleteAction', SheetAction> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: lessonId, courseId } = lesson;
  const deleteMutation = useDeleteLessonMutation(courseId);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('lessons.delete.title'),
      message: t('lessons.delete.message'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMutation.mutate(lessonId, {
        onSuccess: () => {
          showToast(t('lessons.delete.done'));
          onDeleted?.();
        },
      });
    }
  }

  return {
    editAction: {
      icon: Pencil,
      label: t('common.actions.edit'),
      onPress: requireOnline(() =>
        navigation.navigate('LessonEditor', { courseId, lessonId }),
      ),
    },
    deleteAction: {
      icon: Trash,
      label: t('lessons.delete.action'),
      isDestructive: true,
      onPress: requireOnline(confirmDeletion),
    },
  };
}
