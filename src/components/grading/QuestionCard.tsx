import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';

export interface QuestionCardProps {
  question: { position: number; text: string };
  chip: ReactNode;
  /** The options. */
  children: ReactNode;
}

export function QuestionCard({
  question,
  chip,
  children,
}: QuestionCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="caption" color="textSecondary" role="heading">
          {t('grading.question', { number: question.position + 1 })}
        </AppText>
        {chip}
      </View>
      <AppText variant="rowTitle">{question.text}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
