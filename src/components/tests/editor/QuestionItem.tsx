import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { spacing } from '../../../theme';
import { parseDecimal } from '../../../utils/text';
import { AppText } from '../../AppText';
import { Card } from '../../Card';
import { Chip } from '../../Chip';
import { Icon } from '../../Icon';
import { formatQuestionKind } from '../labels';
import type { EditorStore } from './editorStore';
import { QuestionForm } from './QuestionForm';
import type { QuestionProps } from './QuestionToolbar';
import { findQuestionError } from './validation';

function CollapsedQuestion({
  store,
  question,
  index,
}: QuestionProps): ReactElement {
  const { t } = useTranslation();
  const error = findQuestionError(question, 'complete');
  const problem = error ?? question.importWarning;
  const problemTone = error ? 'error' : 'warning';
  return (
    <Card
      onPress={() => store.getState().revealQuestion(question.key)}
      style={styles.row}
    >
      <Chip
        label={String(index + 1)}
        tone={problem ? problemTone : 'neutral'}
      />
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={1}>
          {question.text.trim() ||
            t('tests.question.number', { number: index + 1 })}
        </AppText>
        <AppText
          variant="caption"
          color={problem ? problemTone : 'textSecondary'}
        >
          {problem
            ? t(`tests.problems.${problem}`)
            : formatQuestionKind(
                question.multi,
                parseDecimal(question.points) ?? 0,
              )}
        </AppText>
      </View>
      <Icon icon={ChevronDown} size={18} color="textSecondary" />
    </Card>
  );
}

export interface QuestionItemProps {
  store: EditorStore;
  questionKey: string;
  index: number;
}

export const QuestionItem = memo(function QuestionItemContent({
  store,
  questionKey,
  index,
}: QuestionItemProps): ReactElement | null {
  const question = useStore(store, state =>
    state.draft.questions.find(({ key }) => key === questionKey),
  );
  const isExpanded = useStore(
    store,
    state => state.expandedKey === questionKey,
  );
  if (!question) {
    return null;
  }
  const Question = isExpanded ? QuestionForm : CollapsedQuestion;
  return <Question store={store} question={question} index={index} />;
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1 },
});
