import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SubmissionScore } from '../../hooks/queries/submissions';
import { spacing, type Tone } from '../../theme';
import { Chip } from '../Chip';
import { ScoreText } from './ScoreText';

const GRADE_TONES: Record<number, Tone> = {
  1: 'error',
  2: 'error',
  3: 'neutral',
  4: 'success',
  5: 'success',
};
// Below this width, in units of the font scale, the score and the chip leave no room for a name.
const MIN_INLINE_WIDTH = 380;

export interface SubmissionOutcomeProps {
  submission: SubmissionScore;
  maxScore: number;
}

function ReviewChip({
  state,
  grade,
}: Pick<SubmissionScore, 'state' | 'grade'>): ReactElement {
  const { t } = useTranslation();
  if (state === 'submitted') {
    return (
      <Chip tone="warning" label={t('grading.state.new')} style={styles.chip} />
    );
  }
  return grade === null ? (
    <Chip label={t('grading.state.ungraded')} style={styles.chip} />
  ) : (
    <Chip
      tone={GRADE_TONES[grade]}
      label={t('grading.state.graded', { grade })}
      style={styles.chip}
    />
  );
}

/** The end of a submission's row: its final score and its grade or state. */
export function SubmissionOutcome({
  submission,
  maxScore,
}: SubmissionOutcomeProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  return (
    <View
      style={
        width / fontScale < MIN_INLINE_WIDTH ? styles.stacked : styles.inline
      }
    >
      <ScoreText value={submission.finalScore} total={maxScore} />
      <ReviewChip state={submission.state} grade={submission.grade} />
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stacked: { alignItems: 'flex-end', gap: 2 },
  chip: { minWidth: 60, justifyContent: 'center', alignSelf: 'auto' },
});
