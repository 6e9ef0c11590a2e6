import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDevice } from '../../../device/DeviceContext';
import {
  usePublishTestMutation,
  useSaveTestMutation,
  type CourseTest,
} from '../../../hooks/queries/tests';
import { showToast } from '../../../store/toast';
import { formatCopyTitle } from '../labels';
import { buildRequest, convertTest } from './draft';
import type { EditorStore } from './editorStore';
import { findDraftError, type Validation } from './validation';

/** `copy` saves the edits of a test that was locked meanwhile as a new draft. */
export type SubmitAction = 'save' | 'publish' | 'copy';

interface SubmissionOptions {
  store: EditorStore;
  courseId: string;
  test: CourseTest | null;
  /** Called once the server has the edits, before a following Publish. */
  onSaved(saved: CourseTest, action: SubmitAction): void;
  onPublished(published: CourseTest): void;
}

export interface TestSubmission {
  pendingAction: SubmitAction | null;
  submit(action: SubmitAction): Promise<void>;
}

export function useTestSubmission({
  store,
  courseId,
  test,
  onSaved,
  onPublished,
}: SubmissionOptions): TestSubmission {
  const { t } = useTranslation();
  const { generateId } = useDevice();
  const saveMutation = useSaveTestMutation();
  const publishMutation = usePublishTestMutation();
  const [copyId] = useState(generateId);
  const [pendingAction, setPendingAction] = useState<SubmitAction | null>(null);
  const isSubmitting = useRef(false);

  /** Shows the first error, and returns whether the draft has none. */
  function validateDraft(action: SubmitAction): boolean {
    const isPublished =
      action === 'save' && test !== null && test.status !== 'draft';
    const isPublishing = action === 'publish';
    const validation: Validation = {
      level: isPublishing || isPublished ? 'complete' : 'draft',
      isPublishing,
    };
    const { draft, revealQuestion } = store.getState();
    const error = findDraftError(draft, validation);
    store.setState({ validation: error && validation });
    if (error && 'code' in error) {
      store.setState({ scrollTarget: { key: null } });
      showToast(t(`tests.errors.${error.code}`), 'error');
    } else if (error) {
      revealQuestion(error.questionKey);
      showToast(
        t('tests.editor.fixQuestion', { number: error.questionIndex + 1 }),
        'error',
      );
    }
    return error === null;
  }

  async function sendDraft(action: SubmitAction): Promise<void> {
    const { draft, loadDraft } = store.getState();
    const isCopy = action === 'copy';
    const saved = await saveMutation.mutateAsync({
      id: isCopy ? copyId : draft.id,
      courseId,
      isNew: isCopy || test === null,
      body: buildRequest(
        isCopy ? { ...draft, title: formatCopyTitle(draft.title) } : draft,
      ),
    });
    // Edits made during the request stay unsaved.
    if (store.getState().draft === draft) {
      loadDraft(convertTest(saved));
    }
    onSaved(saved, action);
    if (action === 'publish') {
      onPublished(await publishMutation.mutateAsync(saved.id));
    }
  }

  async function submit(action: SubmitAction): Promise<void> {
    Keyboard.dismiss();
    if (isSubmitting.current || !validateDraft(action)) {
      return;
    }
    isSubmitting.current = true;
    setPendingAction(action);
    // A failed mutation shows its own toast, and the edits stay in the editor.
    await Promise.allSettled([sendDraft(action)]);
    isSubmitting.current = false;
    setPendingAction(null);
  }

  return { pendingAction, submit };
}
