import Joi from 'joi';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import {
  CoverField,
  NO_COVER,
  type Cover,
} from '../../components/courses/CoverField';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenScroll } from '../../components/ScreenScroll';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { FormField } from '../../components/TextField';
import { useDevice } from '../../device/DeviceContext';
import { usePhotoUpload } from '../../hooks/media/usePhotoUpload';
import {
  useCourseQuery,
  useSaveCourseMutation,
  type Course,
} from '../../hooks/queries/courses';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import type { RootScreenProps } from '../../navigation/types';
import { showToast } from '../../store/toast';
import { spacing } from '../../theme';

const AUDIENCES = ['class', 'group', 'individual'] as const;

const courseSchema = Joi.object({
  title: Joi.string().trim().min(3).max(120),
  description: Joi.string().trim().allow('').max(5000),
});

interface CourseFormValues extends Pick<Course, 'title' | 'audience'> {
  description: string;
  cover: Cover;
  isDraft: boolean;
}

function getFormValues(course?: Course | null): CourseFormValues {
  return {
    title: course?.title ?? '',
    description: course?.description ?? '',
    audience: course?.audience ?? 'class',
    cover: course
      ? { coverMediaId: course.coverMediaId, coverUrl: course.coverUrl }
      : NO_COVER,
    isDraft: course?.status === 'draft',
  };
}

/** An existing course is opened from its own screen, so it is already in the cache. */
export function CourseEditorScreen({
  navigation,
  route,
}: RootScreenProps<'CourseEditor'>): ReactElement {
  const { t } = useTranslation();
  const { generateId } = useDevice();
  const isNew = !route.params;
  const [courseId] = useState(() => route.params?.courseId ?? generateId());
  const course = useCourseQuery(courseId).data;
  const [initialValues] = useState(() => getFormValues(course));
  const saveMutation = useSaveCourseMutation(isNew);
  const photoUpload = usePhotoUpload();
  const isUploading = photoUpload.progress !== null;

  const form = useForm({
    initialValues,
    schema: courseSchema,
    onSubmit: async values => {
      await saveMutation.mutateAsync({
        id: courseId,
        title: values.title,
        description: values.description || null,
        audience: values.audience,
        coverMediaId: values.cover.coverMediaId,
        status: values.isDraft ? 'draft' : 'active',
      });
      allowRemoval();
      showToast(t('common.saved'));
      if (isNew) {
        navigation.replace('CourseDetail', { courseId });
      } else {
        navigation.goBack();
      }
    },
  });
  const allowRemoval = useDiscardGuard(form.dirty || isUploading);

  return (
    <Screen
      header={<StackHeader title={t(isNew ? 'courses.new' : 'courses.edit')} />}
      footer={
        <Button
          label={t('common.actions.save')}
          isDisabled={isUploading}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <ScreenScroll contentStyle={styles.content}>
        <CoverField
          courseId={courseId}
          cover={form.values.cover}
          photoUpload={photoUpload}
          onChange={cover => form.setFieldValue('cover', cover)}
        />
        <FormField
          form={form}
          name="title"
          label={t('courses.fields.title')}
          placeholder={t('courses.fields.titlePlaceholder')}
        />
        <View style={styles.field}>
          <AppText variant="label" aria-hidden>
            {t('courses.fields.audience')}
          </AppText>
          <SegmentedControl
            label={t('courses.fields.audience')}
            options={AUDIENCES.map(value => ({
              value,
              label: t(`courses.audiences.${value}`),
            }))}
            value={form.values.audience}
            onChange={audience => form.setFieldValue('audience', audience)}
          />
        </View>
        <FormField
          form={form}
          name="description"
          multiline
          label={t('courses.fields.description')}
          placeholder={t('courses.fields.descriptionPlaceholder')}
        />
        <Card>
          <SwitchRow
            label={t('courses.draft')}
            description={t('courses.fields.draftHint')}
            value={form.values.isDraft}
            onChange={isDraft => form.setFieldValue('isDraft', isDraft)}
          />
        </Card>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  field: { gap: 6 },
});
