import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '../../i18n/format';
import type { Schemas } from '../../services/api/types';
import { createStyles, radius, spacing, type ColorName } from '../../theme';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { QuestionCard } from './QuestionCard';

type AnsweredQuestion = Schemas['AnsweredQuestion'];

const OPTION_MARKS = {
  pickedCorrect: { icon: CircleCheck, color: 'success' },
  pickedWrong: { icon: CircleX, color: 'error' },
  missed: { icon: CircleDashed, color: 'success' },
  unpicked: { icon: Circle, color: 'controlBorder' },
} satisfies Record<string, { icon: LucideIcon; color: ColorName }>;

function getOptionState(
  { selected, correct }: AnsweredQuestion,
  index: number,
): keyof typeof OPTION_MARKS {
  if (selected.includes(index)) {
    return correct.includes(index) ? 'pickedCorrect' : 'pickedWrong';
  }
  return correct.includes(index) ? 'missed' : 'unpicked';
}

/** A question with the student's selection marked against the correct options. */
export function AnswerCard({
  question,
}: {
  question: AnsweredQuestion;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const score = t('grading.review.questionScore', {
    score: formatNumber(question.score),
    max: formatNumber(question.points),
  });
  return (
    <QuestionCard
      question={question}
      chip={
        <Chip
          tone={question.score > 0 ? 'success' : 'error'}
          label={
            question.selected.length > 0
              ? score
              : `${t('grading.review.unanswered')} · ${score}`
          }
        />
      }
    >
      {question.options.map((option, index) => {
        const state = getOptionState(question, index);
        const stateLabel = t(`grading.review.options.${state}`);
        return (
          <View
            key={index}
            accessible
            role="group"
            aria-label={`${option}: ${stateLabel}`}
            style={[styles.option, styles[state]]}
          >
            <Icon {...OPTION_MARKS[state]} />
            <View style={styles.content}>
              <AppText
                color={state === 'unpicked' ? 'textSecondary' : 'text'}
                style={styles.text}
              >
                {option}
              </AppText>
              {state !== 'unpicked' && (
                <AppText
                  variant="caption"
                  color="textSecondary"
                  style={styles.text}
                >
                  {stateLabel}
                </AppText>
              )}
            </View>
          </View>
        );
      })}
    </QuestionCard>
  );
}

const useStyles = createStyles(colors => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radius.control,
  },
  pickedCorrect: { backgroundColor: colors.successSurface },
  pickedWrong: { backgroundColor: colors.errorSurface },
  missed: { borderColor: colors.border },
  unpicked: { paddingVertical: 2 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
}));
