import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../../services/api/types';
import { spacing } from '../../../theme';
import { AppText } from '../../AppText';
import { Banner } from '../../Banner';
import { Card } from '../../Card';
import { QuestionCard } from '../QuestionCard';
import type { PreviewQuestion } from './importedQuestions';

/** A question, or a line that belongs to no question. */
export type PreviewItem = PreviewQuestion | Schemas['ImportProblem'];

export interface ImportPreviewItemProps {
  item: PreviewItem;
}

export function ImportPreviewItem({
  item,
}: ImportPreviewItemProps): ReactElement {
  const { t } = useTranslation();
  const lineLabel = t('tests.import.line', { line: item.line });
  if ('question' in item) {
    return (
      <QuestionCard
        question={item.question}
        number={item.number}
        caption={lineLabel}
      >
        {item.problemCodes.map(code => (
          <Banner
            key={code}
            icon={CircleAlert}
            text={t(`tests.problems.${code}`)}
          />
        ))}
      </QuestionCard>
    );
  }
  return (
    <Card style={styles.line}>
      <AppText
        variant="caption"
        weight="medium"
        color="warning"
      >{`${lineLabel} · ${t(`tests.problems.${item.code}`)}`}</AppText>
      <AppText>{item.excerpt}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ line: { gap: 2, padding: spacing.md } });
