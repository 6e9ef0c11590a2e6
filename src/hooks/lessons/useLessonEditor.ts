import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../i18n/errors';
import { hasErrorCode } from '../../services/api/ApiError';
import {
  lessonSchema,
  listChangedFields,
  normalizeValues,
  type LessonValues,
} from '../../services/lessons/lessonValues';
import { requestConfirmation } from '../../store/confirmation';
import { showToast } from '../../store/toast';
import {
  fetchLesson,
  useSaveLessonMutation,
  type Lesson,
} from '../queries/lessons';
import { useDiscardGuard } from '../useDiscardGuard';
import { useForm, type Form } from '../useForm';
import { useStoredDraft } from '../useStoredDraft';

/** The server's state that an edit started from. `version` is null for a new lesson. */
export interface LessonBase {
  version: number | null;
  values: LessonValues;
}

export interface LessonDraft {
  lessonId: string;
  base: LessonBase;
  values: LessonValues;
}

export function getLessonBase(lesson: Lesson): LessonBase {
  return { version: lesson.version, values: normalizeValues(lesson) };
}

export function getDraftName(courseId: string, lessonId?: string): string {
  return lessonId ? `lesson:${lessonId}` : `new-lesson:${courseId}`;
}

export interface LessonEditor {
  form: Form<LessonValues>;
  base: LessonBase;
  /** The newer state on the server, while the teacher resolves a conflict. */
  conflict: LessonBase | null;
  dismissConflict(): void;
  /** Continues the edit from `newBase`, with `values` in the form. */
  rebaseEdit(newBase: LessonBase, values: LessonValues): void;
  /** Creates a new lesson, so that materials can be attached. Resolves to whether it exists. */
  ensureLessonSaved(): Promise<boolean>;
}

/** The lesson form, with its stored draft, its discard guard and conflict detection. */
export function useLessonEditor(
  courseId: string,
  initialDraft: LessonDraft,
): LessonEditor {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lessonId } = initialDraft;
  const [base, setBase] = useState(initialDraft.base);
  const [conflict, setConflict] = useState<LessonBase | null>(null);
  const saveMutation = useSaveLessonMutation(courseId);
  const { saveDraft, clearDraft } = useStoredDraft<LessonDraft>(
    getDraftName(courseId, base.version === null ? undefined : lessonId),
  );

  /** Resolves to false if the teacher has to resolve a conflict, or declines to recreate the lesson. */
  async function saveValues(
    values: LessonValues,
    version = base.version,
  ): Promise<boolean> {
    try {
      const content = normalizeValues(values);
      const lesson = await saveMutation.mutateAsync({
        id: lessonId,
        version,
        content,
      });
      clearDraft();
      setBase(getLessonBase(lesson));
      return true;
    } catch (error) {
      if (hasErrorCode(error, 'lesson_conflict')) {
        setConflict(getLessonBase(await fetchLesson(lessonId)));
        return false;
      }
      if (hasErrorCode(error, 'not_found') && version !== null) {
        const shouldRecreate = await requestConfirmation({
          title: t('lessons.recreate.title'),
          message: t('lessons.recreate.message'),
          confirmLabel: t('lessons.recreate.confirm'),
        });
        return shouldRecreate && saveValues(values, null);
      }
      throw error;
    }
  }

  const form = useForm({
    initialValues: initialDraft.values,
    schema: lessonSchema,
    onSubmit: async values => {
      if (await saveValues(values)) {
        allowRemoval();
        showToast(t('common.saved'));
        navigation.goBack();
      }
    },
  });
  const { values } = form;
  const hasChanges = listChangedFields(base.values, values).length > 0;
  const allowRemoval = useDiscardGuard(hasChanges, clearDraft);

  useEffect(() => {
    if (hasChanges) {
      saveDraft({ lessonId, base, values });
    } else {
      clearDraft();
    }
  }, [hasChanges, lessonId, base, values, saveDraft, clearDraft]);

  async function ensureLessonSaved(): Promise<boolean> {
    if (base.version !== null) {
      return true;
    }
    if (lessonSchema.validate(values, { allowUnknown: true }).error) {
      // A submission that fails validation only reveals the errors.
      await form.submitForm();
      showToast(t('lessons.editor.completeFirst'), 'error');
      return false;
    }
    return saveValues(values).catch(error => {
      showErrorToast(error);
      return false;
    });
  }

  function rebaseEdit(newBase: LessonBase, newValues: LessonValues): void {
    clearDraft();
    setBase(newBase);
    void form.setValues(newValues);
  }

  return {
    form,
    base,
    conflict,
    dismissConflict: () => setConflict(null),
    rebaseEdit,
    ensureLessonSaved,
  };
}
