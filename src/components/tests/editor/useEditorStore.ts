import { useEffect, useState } from 'react';
import { useDevice } from '../../../device/DeviceContext';
import type { CourseTest } from '../../../hooks/queries/tests';
import type { StoredDraft } from '../../../hooks/useStoredDraft';
import { convertTest, createEmptyDraft, type TestDraft } from './draft';
import { createEditorStore, type EditorStore } from './editorStore';

export function getStoredDraftName(courseId: string, testId?: string): string {
  return testId ? `test:${testId}` : `new-test:${courseId}`;
}

/** Creates an editor's store. Unsaved edits are mirrored to the device; without any, it follows `test`. */
export function useEditorStore(
  test: CourseTest | null,
  { restored, saveDraft, clearDraft }: StoredDraft<TestDraft>,
): EditorStore {
  const { generateId } = useDevice();
  const [store] = useState(() =>
    createEditorStore(
      restored ?? (test ? convertTest(test) : createEmptyDraft(generateId())),
      Boolean(restored),
      generateId,
    ),
  );

  useEffect(() => {
    const { isDirty, draft, loadDraft } = store.getState();
    if (isDirty) {
      saveDraft(draft);
    } else if (test) {
      loadDraft(convertTest(test));
    }
  }, [store, test, saveDraft]);

  useEffect(
    () =>
      store.subscribe((state, previous) => {
        if (state.isDirty && state.draft !== previous.draft) {
          saveDraft(state.draft);
        } else if (previous.isDirty && !state.isDirty) {
          clearDraft();
        }
      }),
    [store, saveDraft, clearDraft],
  );

  return store;
}
