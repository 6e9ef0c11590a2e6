import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TestSummary } from '../../hooks/queries/tests';
import { requireOnline } from '../../services/requireOnline';
import { ActionSheet } from '../ActionSheet';
import { IconButton } from '../IconButton';
import { useTestActions } from './useTestActions';
import { useTestDuplication } from './useTestDuplication';

export interface TestMenuProps {
  test: TestSummary;
  /** Omits the action that opens the editor. */
  isInEditor?: boolean;
}

export function TestMenu({ test, isInEditor }: TestMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const duplication = useTestDuplication(test);
  const actions = useTestActions(test, duplication);
  const [isOpen, setIsOpen] = useState(false);
  const openEditor = (): void =>
    navigation.navigate('TestEditor', {
      courseId: test.courseId,
      testId: test.id,
    });
  const editorAction = test.isLocked
    ? { icon: Eye, label: t('tests.menu.view'), onPress: openEditor }
    : {
        icon: Pencil,
        label: t('tests.menu.edit'),
        onPress: requireOnline(openEditor),
      };
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('tests.menu.label')}
        isDisabled={actions.some(action => action.isPending)}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        title={test.title}
        actions={isInEditor ? actions : [editorAction, ...actions]}
        onClose={() => setIsOpen(false)}
      />
      <ActionSheet {...duplication.courseSheet} />
    </>
  );
}
