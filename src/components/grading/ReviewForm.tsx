import Joi from 'joi';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReviewMutation } from '../../hooks/queries/reviews';
import type { Submission } from '../../hooks/queries/submissions';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { formatNumber } from '../../i18n/format';
import { spacing } from '../../theme';
import { formatDecimalInput, parseDecimal } from '../../utils/text';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Stepper } from '../Stepper';
import { FormField } from '../TextField';
import { GradePicker } from './GradePicker';

const MAX_FINAL_SCORE = 9_999_999;
const MAX_COMMENT_LENGTH = 2000;

const schema = Joi.object({
  finalScore: Joi.string().custom((text: string, helpers) =>
    (parseDecimal(text) ?? Infinity) > MAX_FINAL_SCORE
      ? helpers.error('invalid_score')
      : text,
  ),
  comment: Joi.string().trim().allow('').max(MAX_COMMENT_LENGTH),
});

export interface ReviewFormProps {
  submission: Submission;
  hasNext: boolean;
  /** Whether a press on Save is the second half of a double tap on the previous submission. */
  isRepeatedPress(): boolean;
  onSaved(): void;
}

/** The final score, grade and comment of one submission. Key it by the submission's ID. */
export function ReviewForm({
  submission,
  hasNext,
  isRepeatedPress,
  onSaved,
}: ReviewFormProps): ReactElement {
  const { t } = useTranslation();
  const review = useReviewMutation(submission.id);
  const form = useForm({
    initialValues: {
      finalScore: formatDecimalInput(submission.finalScore),
      grade: submission.grade,
      comment: submission.comment ?? '',
    },
    schema,
    onSubmit: async values => {
      await review.mutateAsync({
        ...values,
        finalScore: parseDecimal(values.finalScore),
      });
      allowRemoval();
      onSaved();
    },
  });
  const allowRemoval: () => void = useDiscardGuard(form.dirty);

  const score = parseDecimal(form.values.finalScore);
  const isOverridden = score !== submission.autoScore;
  const scoreError = form.submitCount > 0 ? form.errors.finalScore : undefined;

  return (
    <>
      <View style={styles.row}>
        <View style={styles.label}>
          <AppText weight="semibold">{t('grading.review.finalScore')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {isOverridden
              ? t('grading.review.overridden', {
                  score: formatNumber(submission.autoScore),
                })
              : t('grading.review.automatic')}
          </AppText>
        </View>
        <View style={styles.scoreControls}>
          {isOverridden && (
            <IconButton
              icon={RotateCcw}
              variant="plain"
              label={t('grading.review.resetScore')}
              onPress={() =>
                form.setFieldValue(
                  'finalScore',
                  formatDecimalInput(submission.autoScore),
                )
              }
            />
          )}
          <Stepper
            label={t('grading.review.finalScore')}
            value={form.values.finalScore}
            onChange={text => form.setFieldValue('finalScore', text)}
            min={0}
            isInvalid={scoreError !== undefined}
          />
        </View>
      </View>
      {scoreError ? (
        <AppText variant="caption" color="error" role="alert">
          {scoreError}
        </AppText>
      ) : null}
      {score !== null && score > submission.maxScore && (
        <AppText variant="caption" color="warning" aria-live="polite">
          {t('grading.review.aboveMaximum', {
            max: formatNumber(submission.maxScore),
          })}
        </AppText>
      )}
      <View style={styles.row}>
        <AppText weight="semibold" aria-hidden>
          {t('grading.review.grade')}
        </AppText>
        <GradePicker
          value={form.values.grade}
          onChange={grade => form.setFieldValue('grade', grade)}
        />
      </View>
      <FormField
        form={form}
        name="comment"
        label={t('grading.review.comment')}
        isLabelHidden
        placeholder={t('grading.review.commentPlaceholder')}
        multiline
        numberOfLines={form.values.comment.length > 32 ? 3 : 1}
        style={styles.comment}
      />
      <Button
        label={
          hasNext ? t('grading.review.saveAndNext') : t('common.actions.save')
        }
        trailingIcon={hasNext ? ArrowRight : undefined}
        isLoading={form.isSubmitting}
        onPress={() => (form.dirty || !isRepeatedPress()) && form.submitForm()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  label: { flex: 1, minWidth: 80 },
  scoreControls: { flexDirection: 'row' },
  comment: { minHeight: 48, maxHeight: 92 },
});
