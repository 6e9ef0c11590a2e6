import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Lock from 'lucide-react-native/icons/lock';
import Save from 'lucide-react-native/icons/save';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { CourseTest } from '../../../hooks/queries/tests';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import type { StoredDraft } from '../../../hooks/useStoredDraft';
import type { RootScreenProps } from '../../../navigation/types';
import { requireOnline } from '../../../services/requireOnline';
import { requestConfirmation } from '../../../store/confirmation';
import { showToast } from '../../../store/toast';
import { ScreenBanner } from '../../Banner';
import { IconButton } from '../../IconButton';
import { Screen } from '../../Screen';
import { MAX_QUESTION_COUNT } from '../limits';
import { LockedTest } from '../LockedTest';
import { TestMenu } from '../TestMenu';
import { convertTest, createEmptyDraft, type TestDraft } from './draft';
import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { QuestionList } from './QuestionList';
import { useEditorStore } from './useEditorStore';
import { useImportedQuestions } from './useImportedQuestions';
import { useTestSubmission, type SubmitAction } from './useTestSubmission';

const SUBMIT_LABEL_KEYS = {
  publish: 'tests.publish.action',
  save: 'common.actions.save',
  copy: 'tests.locked.saveCopy',
} as const;

function getMainAction(test: CourseTest | null): SubmitAction {
  if (test === null || test.status === 'draft') {
    return 'publish';
  }
  return test.isLocked ? 'copy' : 'save';
}

export interface TestEditorProps extends RootScreenProps<'TestEditor'> {
  /** Null until a new test is first saved. */
  test: CourseTest | null;
  storedDraft: StoredDraft<TestDraft>;
}

export function TestEditor({
  test,
  storedDraft,
  navigation,
  route,
}: TestEditorProps): ReactElement {
  const { t } = useTranslation();
  const { courseId } = route.params;
  const store = useEditorStore(test, storedDraft);
  const isDirty = useStore(store, state => state.isDirty);
  const [isRestored, setIsRestored] = useState(isDirty);
  const allowRemoval = useDiscardGuard(isDirty, storedDraft.clearDraft);
  useImportedQuestions(store, { navigation, route });

  const { submit, pendingAction } = useTestSubmission({
    store,
    courseId,
    test,
    onSaved(saved, action) {
      setIsRestored(false);
      if (test?.id !== saved.id) {
        storedDraft.clearDraft();
        navigation.setParams({ testId: saved.id });
      }
      if (action !== 'publish') {
        showToast(
          t(
            saved.status === 'draft'
              ? 'tests.editor.draftSaved'
              : 'common.saved',
          ),
        );
      }
    },
    onPublished({ id }) {
      allowRemoval();
      showToast(t('tests.publish.done'));
      navigation.replace('TestResults', { testId: id });
    },
  });

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('tests.editor.discardTitle'),
      confirmLabel: t('tests.editor.discardConfirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const { draft, loadDraft } = store.getState();
      loadDraft(test ? convertTest(test) : createEmptyDraft(draft.id));
      setIsRestored(false);
    }
  }

  function openImport(): void {
    navigation.navigate('QuestionImport', {
      courseId,
      capacity: MAX_QUESTION_COUNT - store.getState().draft.questions.length,
    });
  }

  if (test?.isLocked && !isDirty) {
    return <LockedTest test={test} />;
  }
  const mainAction = getMainAction(test);
  const headerAction = isDirty
    ? mainAction === 'publish' && (
        <IconButton
          icon={Save}
          label={t('tests.editor.saveDraft')}
          isDisabled={pendingAction !== null}
          onPress={() => submit('save')}
        />
      )
    : test && <TestMenu test={test} isInEditor />;
  const discardAction = {
    label: t('tests.editor.discard'),
    onPress: confirmDiscard,
  };
  return (
    <Screen
      header={<EditorHeader store={store} test={test} action={headerAction} />}
      footer={
        <EditorFooter
          store={store}
          submitLabel={t(SUBMIT_LABEL_KEYS[mainAction])}
          isSubmitting={pendingAction === mainAction}
          onSubmit={() => submit(mainAction)}
          onImport={requireOnline(openImport)}
        />
      }
    >
      {test?.isLocked ? (
        <ScreenBanner
          icon={Lock}
          text={t('tests.locked.unsavedNotice')}
          action={discardAction}
        />
      ) : (
        isRestored && (
          <ScreenBanner
            icon={RotateCcw}
            tone="brand"
            text={t('tests.editor.restored')}
            action={discardAction}
          />
        )
      )}
      <QuestionList store={store} />
    </Screen>
  );
}
