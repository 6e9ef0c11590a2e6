import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  invalidateGrading,
  useQuestionStatsQuery,
} from '../../hooks/queries/submissions';
import { describeError } from '../../i18n/errors';
import type { Schemas } from '../../services/api/types';
import { spacing, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { LoadError } from '../LoadError';
import { ProgressBar } from '../ProgressBar';
import { ScreenList } from '../ScreenList';
import { SkeletonRows } from '../Skeleton';
import { QuestionCard } from './QuestionCard';
import type { ResultsListProps } from './SubmissionList';

function getShareTone(percent: number): Tone {
  if (percent >= 70) {
    return 'success';
  }
  return percent >= 40 ? 'warning' : 'error';
}

interface QuestionStatsCardProps {
  question: Schemas['QuestionStats'];
  submissionCount: number;
}

function QuestionStatsCard({
  question,
  submissionCount,
}: QuestionStatsCardProps): ReactElement {
  const { t } = useTranslation();
  const percent = Math.round((100 * question.correctCount) / submissionCount);
  return (
    <QuestionCard
      question={question}
      chip={
        submissionCount > 0 && (
          <Chip
            tone={getShareTone(percent)}
            label={t('grading.stats.correctShare', { percent })}
          />
        )
      }
    >
      {question.options.map((option, index) => {
        const isCorrect = question.correct.includes(index);
        const pickCount = question.pickCounts[index] ?? 0;
        const color = isCorrect ? 'success' : 'textSecondary';
        return (
          <View key={index} style={styles.option}>
            <Icon
              icon={isCorrect ? CircleCheck : Circle}
              color={isCorrect ? 'success' : 'controlBorder'}
            />
            <View style={styles.optionBody}>
              <View aria-hidden style={styles.optionLabel}>
                <AppText style={styles.optionText}>{option}</AppText>
                <AppText weight="semibold" color={color}>
                  {pickCount}
                </AppText>
              </View>
              <ProgressBar
                fraction={pickCount / Math.max(submissionCount, 1)}
                color={color}
                label={t(
                  isCorrect
                    ? 'grading.stats.correctOption'
                    : 'grading.stats.wrongOption',
                  { option, pickCount },
                )}
              />
            </View>
          </View>
        );
      })}
    </QuestionCard>
  );
}

/** Per question, the share of correct answers and how often each option was picked. */
export function QuestionStatsList({
  results,
  header,
}: ResultsListProps): ReactElement {
  const { t } = useTranslation();
  const { data, error, refetch } = useQuestionStatsQuery(results.test.id);
  return (
    <ScreenList
      isSpaced
      data={data?.items}
      keyExtractor={question => question.id}
      onRefresh={invalidateGrading}
      ListHeaderComponent={header}
      ListEmptyComponent={
        error ? (
          <LoadError
            title={t('grading.stats.loadFailed')}
            message={describeError(error)}
            onRetry={refetch}
          />
        ) : (
          <SkeletonRows />
        )
      }
      renderItem={({ item }) => (
        <QuestionStatsCard
          question={item}
          submissionCount={data?.submissionCount ?? 0}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.xs },
  optionBody: { flex: 1, gap: spacing.xs },
  optionLabel: { flexDirection: 'row', gap: spacing.md },
  optionText: { flex: 1 },
});
