import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radius, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import type { QuestionContent } from './editor/draft';

export interface QuestionCardProps {
  question: QuestionContent;
  number: number;
  caption: string;
  /** Notices, shown above the text. */
  children?: ReactNode;
}

/** A read-only question with its correct options. */
export function QuestionCard({
  question,
  number,
  caption,
  children,
}: QuestionCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Chip label={t('tests.question.number', { number })} tone="brand" />
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
      {children}
      <AppText variant="rowTitle">{question.text}</AppText>
      <View style={styles.options}>
        {question.options.map(({ text, isCorrect }, index) => (
          <View
            key={index}
            style={[styles.option, isCorrect && styles.correctOption]}
          >
            <Icon
              icon={isCorrect ? CircleCheck : Circle}
              size={20}
              color={isCorrect ? 'success' : 'controlBorder'}
            />
            <AppText
              accessibilityLabel={
                isCorrect ? t('tests.option.correct', { text }) : undefined
              }
              style={styles.optionText}
            >
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  card: { gap: spacing.sm, padding: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  options: { gap: 2 },
  option: {
    flexDirection: 'row',
    gap: 10,
    padding: spacing.sm,
    borderRadius: radius.control,
  },
  correctOption: { backgroundColor: colors.successSurface },
  optionText: { flex: 1 },
}));
