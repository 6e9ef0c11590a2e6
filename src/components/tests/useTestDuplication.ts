import { StackActions, useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { useCourseListQuery } from '../../hooks/queries/courses';
import {
  useDuplicateTestMutation,
  type TestSummary,
} from '../../hooks/queries/tests';
import { showToast } from '../../store/toast';
import type { ActionSheetProps } from '../ActionSheet';
import { formatCopyTitle } from './labels';

export interface TestDuplication {
  /** Opens `courseSheet` if the teacher has several courses, and otherwise duplicates at once. */
  startDuplication(): void;
  isPending: boolean;
  courseSheet: ActionSheetProps;
}

export function useTestDuplication(test: TestSummary): TestDuplication {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { generateId } = useDevice();
  const mutation = useDuplicateTestMutation();
  const courses = useCourseListQuery().data ?? [];
  const otherCourses = courses.filter(({ id }) => id !== test.courseId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function duplicateTest(
    courseId: string,
    title: string,
    toastText: string,
  ): void {
    const isRetry =
      mutation.isError && mutation.variables.courseId === courseId;
    const copyId = isRetry ? mutation.variables.copyId : generateId();
    mutation.mutate(
      { id: test.id, copyId, courseId, title },
      {
        onSuccess: copy => {
          navigation.dispatch(
            StackActions.push('TestEditor', { courseId, testId: copy.id }),
          );
          showToast(toastText);
        },
      },
    );
  }

  function duplicateInSameCourse(): void {
    duplicateTest(
      test.courseId,
      formatCopyTitle(test.title),
      t('tests.duplicate.done'),
    );
  }

  return {
    startDuplication: () =>
      otherCourses.length > 0
        ? setIsSheetVisible(true)
        : duplicateInSameCourse(),
    isPending: mutation.isPending,
    courseSheet: {
      isVisible: isSheetVisible,
      title: t('tests.duplicate.chooseCourse'),
      onClose: () => setIsSheetVisible(false),
      actions: [
        {
          icon: Copy,
          label: t('tests.duplicate.sameCourse'),
          onPress: duplicateInSameCourse,
        },
        ...otherCourses.map(({ id, title }) => ({
          icon: BookOpen,
          label: title,
          onPress: () =>
            duplicateTest(
              id,
              test.title,
              t('tests.duplicate.doneInCourse', { title }),
            ),
        })),
      ],
    },
  };
}
