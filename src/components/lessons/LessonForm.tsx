import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  useLessonEditor,
  type LessonDraft,
} from '../../hooks/lessons/useLessonEditor';
import { useLessonQuery } from '../../hooks/queries/lessons';
import { formatDateTime } from '../../i18n/format';
import { spacing } from '../../theme';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { DateTimeSheet } from '../DateTimeSheet';
import { ListRow } from '../ListRow';
import { LessonMaterials } from '../materials/LessonMaterials';
import { Screen } from '../Screen';
import { ScreenScroll } from '../ScreenScroll';
import { FormField } from '../TextField';
import { ConflictSheet } from './ConflictSheet';
import { TopicsField } from './TopicsField';

export interface LessonFormProps {
  courseId: string;
  header: ReactElement;
  /** Read on mount only. */
  initialDraft: LessonDraft;
  /** Whether `initialDraft` holds unsaved text from before an app kill. */
  isRestored: boolean;
}

export function LessonForm({
  courseId,
  header,
  initialDraft,
  isRestored,
}: LessonFormProps): ReactElement {
  const { t } = useTranslation();
  const { lessonId } = initialDraft;
  const editor = useLessonEditor(courseId, initialDraft);
  const { form, base, conflict } = editor;
  const { scheduledAt } = form.values;
  const lesson = useLessonQuery(lessonId, base.version !== null).data;
  const [isPickingDate, setIsPickingDate] = useState(false);

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('common.actions.save')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <ScreenScroll contentStyle={styles.content}>
        {isRestored && (
          <Banner icon={History} text={t('lessons.editor.restored')} />
        )}
        <FormField
          form={form}
          name="title"
          label={t('lessons.fields.title')}
          placeholder={t('lessons.editor.titlePlaceholder')}
        />
        <Card isFlush>
          <ListRow
            icon={CalendarClock}
            title={t('lessons.fields.scheduledAt')}
            value={
              scheduledAt
                ? formatDateTime(scheduledAt)
                : t('lessons.editor.notScheduled')
            }
            onPress={() => setIsPickingDate(true)}
          />
        </Card>
        <TopicsField form={form} />
        <FormField
          form={form}
          name="body"
          multiline
          label={t('lessons.fields.body')}
          placeholder={t('lessons.editor.bodyPlaceholder')}
          style={styles.body}
        />
        <LessonMaterials
          isEditable
          courseId={courseId}
          lessonId={lessonId}
          materials={lesson?.materials ?? []}
          ensureLessonSaved={editor.ensureLessonSaved}
        />
      </ScreenScroll>
      <DateTimeSheet
        isVisible={isPickingDate}
        title={t('lessons.fields.scheduledAt')}
        value={scheduledAt}
        onChange={value => form.setFieldValue('scheduledAt', value)}
        onClose={() => setIsPickingDate(false)}
      />
      {conflict && (
        <ConflictSheet
          base={base.values}
          local={form.values}
          remote={conflict.values}
          onResolve={values => editor.rebaseEdit(conflict, values)}
          onHidden={isResolved => {
            editor.dismissConflict();
            if (isResolved) {
              void form.submitForm();
            }
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  body: { minHeight: 200 },
});
