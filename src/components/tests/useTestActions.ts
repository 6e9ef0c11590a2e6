import { StackActions, useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import {
  useCloseTestMutation,
  useDeleteTestMutation,
  usePublishTestMutation,
  type TestSummary,
} from '../../hooks/queries/tests';
import { requireOnline } from '../../services/requireOnline';
import { requestConfirmation } from '../../store/confirmation';
import { showToast } from '../../store/toast';
import type { SheetAction } from '../ActionSheet';
import type { TestDuplication } from './useTestDuplication';

export interface TestAction extends SheetAction {
  isPending: boolean;
}

/** Returns the actions that the state of `test` allows, starting with Duplicate. */
export function useTestActions(
  test: TestSummary,
  duplication: TestDuplication,
): TestAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeMutation = useCloseTestMutation();
  const publishMutation = usePublishTestMutation();
  const deleteMutation = useDeleteTestMutation();
  const { id, courseId } = test;

  async function confirmClosing(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('tests.close.title'),
      message: t('tests.close.message'),
      confirmLabel: t('tests.close.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      closeMutation.mutate(id, {
        onSuccess: () => showToast(t('tests.close.done')),
      });
    }
  }

  function reopenTest(): void {
    publishMutation.mutate(id, {
      onSuccess: () => showToast(t('tests.publish.done')),
    });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('tests.delete.title'),
      message: t('tests.delete.message', { title: test.title }),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMutation.mutate(test, {
        onSuccess: () => {
          navigation.dispatch(
            StackActions.popTo('CourseDetail', { courseId, tab: 'Tests' }),
          );
          showToast(t('tests.delete.done'));
        },
      });
    }
  }

  const hasExpired =
    test.closesAt !== null && Date.parse(test.closesAt) <= Date.now();
  const actions = [
    {
      icon: Copy,
      label: t('tests.duplicate.action'),
      onPress: requireOnline(duplication.startDuplication),
      isPending: duplication.isPending,
    },
    (test.phase === 'open' || test.phase === 'scheduled') && {
      icon: Lock,
      label: t('tests.close.action'),
      onPress: requireOnline(confirmClosing),
      isPending: closeMutation.isPending,
    },
    test.status === 'closed' &&
      !test.isLocked &&
      !hasExpired && {
        icon: LockOpen,
        label: t('tests.reopen.action'),
        onPress: requireOnline(reopenTest),
        isPending: publishMutation.isPending,
      },
    !test.isLocked && {
      icon: Trash,
      label: t('tests.delete.action'),
      isDestructive: true,
      onPress: requireOnline(confirmDeletion),
      isPending: deleteMutation.isPending,
    },
  ];
  return actions.filter(action => action !== false);
}
