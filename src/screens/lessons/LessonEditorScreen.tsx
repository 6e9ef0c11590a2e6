import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/Header';
import { LessonForm } from '../../components/lessons/LessonForm';
import { LessonSkeleton } from '../../components/lessons/LessonSkeleton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useDevice } from '../../device/DeviceContext';
import {
  getDraftName,
  getLessonBase,
  type LessonBase,
  type LessonDraft,
} from '../../hooks/lessons/useLessonEditor';
import { useCourseQuery } from '../../hooks/queries/courses';
import { useLessonQuery } from '../../hooks/queries/lessons';
import { useStoredDraft } from '../../hooks/useStoredDraft';
import type { RootScreenProps } from '../../navigation/types';
import { EMPTY_LESSON_VALUES } from '../../services/lessons/lessonValues';

const NEW_LESSON_BASE: LessonBase = {
  version: null,
  values: EMPTY_LESSON_VALUES,
};

/** Starts the form from the stored draft if there is one, and otherwise from the lesson. */
export function LessonEditorScreen({
  route,
}: RootScreenProps<'LessonEditor'>): ReactElement {
  const { t } = useTranslation();
  const { generateId } = useDevice();
  const { courseId } = route.params;
  const isNew = !route.params.lessonId;
  const [lessonId] = useState(() => route.params.lessonId ?? generateId());
  const course = useCourseQuery(courseId).data;
  const lessonQuery = useLessonQuery(lessonId, !isNew);
  const { restored } = useStoredDraft<LessonDraft>(
    getDraftName(courseId, route.params.lessonId),
  );
  const base = isNew
    ? NEW_LESSON_BASE
    : lessonQuery.data && getLessonBase(lessonQuery.data);
  const initialDraft =
    restored === null
      ? base && { lessonId, base, values: base.values }
      : restored;
  const header = (
    <StackHeader
      title={t(isNew ? 'lessons.new' : 'lessons.edit')}
      subtitle={course?.title}
    />
  );

  return initialDraft ? (
    <LessonForm
      courseId={courseId}
      header={header}
      initialDraft={initialDraft}
      isRestored={restored !== null}
    />
  ) : (
    <Screen header={header}>
      <QueryView
        query={lessonQuery}
        errorTitle={t('lessons.loadFailed')}
        skeleton={<LessonSkeleton />}
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}
