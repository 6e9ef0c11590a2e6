import BookOpen from 'lucide-react-native/icons/book-open';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  ActionSheetProps,
  SheetAction,
} from '../../components/ActionSheet';
import { useDevice } from '../../device/DeviceContext';
import { requireOnline } from '../../services/requireOnline';
import { showToast } from '../../store/toast';
import { useCourseListQuery, type Course } from '../queries/courses';
import {
  useDuplicateLessonMutation,
  type LessonSummary,
} from '../queries/lessons';

export interface LessonDuplication {
  /** The action that opens `courseSheet`. Empty if the teacher has no other course. */
  actions: SheetAction[];
  courseSheet: ActionSheetProps;
}

export function useLessonDuplication(
  lesson: Pick<LessonSummary, 'id' | 'courseId'>,
): LessonDuplication {
  const { t } = useTranslation();
  const { generateId } = useDevice();
  const mutation = useDuplicateLessonMutation(lesson.id);
  const otherCourses =
    useCourseListQuery().data?.filter(({ id }) => id !== lesson.courseId) ?? [];
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function duplicateLesson({ id: courseId, title }: Course): void {
    const isRetry =
      mutation.isError && mutation.variables.courseId === courseId;
    mutation.mutate(
      isRetry ? mutation.variables : { copyId: generateId(), courseId },
      { onSuccess: () => showToast(t('lessons.duplicate.done', { title })) },
    );
  }

  const openAction = {
    icon: Copy,
    label: t('lessons.duplicate.action'),
    onPress: requireOnline(() => setIsSheetVisible(true)),
  };
  return {
    actions: otherCourses.length > 0 ? [openAction] : [],
    courseSheet: {
      isVisible: isSheetVisible,
      title: t('tests.duplicate.chooseCourse'),
      onClose: () => setIsSheetVisible(false),
      actions: otherCourses.map(course => ({
        icon: BookOpen,
        label: course.title,
        onPress: () => duplicateLesson(course),
      })),
    },
  };
}
