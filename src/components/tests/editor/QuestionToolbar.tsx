import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { requestConfirmation } from '../../../store/confirmation';
import { sizes, spacing } from '../../../theme';
import { Chip } from '../../Chip';
import { IconButton } from '../../IconButton';
import { Touchable } from '../../Touchable';
import { addQuestion } from './addQuestion';
import { hasContent, type QuestionDraft } from './draft';
import type { EditorStore } from './editorStore';

export interface QuestionProps {
  store: EditorStore;
  question: QuestionDraft;
  index: number;
}

export function QuestionToolbar({
  store,
  question,
  index,
}: QuestionProps): ReactElement {
  const { t } = useTranslation();
  const isLast = useStore(
    store,
    state => index === state.draft.questions.length - 1,
  );
  const { moveQuestion, removeQuestion } = store.getState();
  const number = index + 1;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed =
      !hasContent(question) ||
      (await requestConfirmation({
        title: t('tests.question.deleteTitle', { number }),
        confirmLabel: t('common.actions.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      removeQuestion(question.key);
    }
  }

  return (
    <View style={styles.toolbar}>
      <Touchable
        aria-expanded
        onPress={() => store.setState({ expandedKey: null })}
        style={styles.title}
      >
        <Chip label={t('tests.question.number', { number })} tone="brand" />
      </Touchable>
      <View style={styles.actions}>
        <IconButton
          icon={ArrowUp}
          variant="plain"
          label={t('tests.question.moveUp')}
          isDisabled={index === 0}
          onPress={() => moveQuestion(question.key, -1)}
        />
        <IconButton
          icon={ArrowDown}
          variant="plain"
          label={t('tests.question.moveDown')}
          isDisabled={isLast}
          onPress={() => moveQuestion(question.key, 1)}
        />
        <IconButton
          icon={Copy}
          variant="plain"
          label={t('tests.question.duplicate')}
          onPress={() => addQuestion(store, index + 1, question)}
        />
        <IconButton
          icon={Trash}
          variant="plain"
          label={t('tests.question.delete')}
          onPress={confirmRemoval}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginRight: -spacing.sm,
    marginBottom: -spacing.sm,
  },
  title: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  actions: { flexDirection: 'row' },
});
