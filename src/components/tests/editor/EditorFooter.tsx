import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing } from '../../../theme';
import { Button } from '../../Button';
import { IconButton } from '../../IconButton';
import { addQuestion } from './addQuestion';
import { createEmptyQuestion } from './draft';
import type { EditorStore } from './editorStore';

export interface EditorFooterProps {
  store: EditorStore;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit(): unknown;
  onImport(): void;
}

export function EditorFooter({
  store,
  submitLabel,
  isSubmitting,
  onSubmit,
  onImport,
}: EditorFooterProps): ReactElement {
  const { t } = useTranslation();

  function appendQuestion(): void {
    const { questions } = store.getState().draft;
    addQuestion(
      store,
      questions.length,
      createEmptyQuestion(questions.at(-1)?.points),
    );
  }

  return (
    <View style={styles.footer}>
      <Button
        icon={Plus}
        variant="secondary"
        label={t('tests.question.short')}
        accessibilityLabel={t('tests.question.add')}
        onPress={appendQuestion}
        style={styles.button}
      />
      <IconButton
        icon={FileUp}
        label={t('tests.import.title')}
        onPress={onImport}
        style={styles.import}
      />
      <Button
        label={submitLabel}
        isLoading={isSubmitting}
        onPress={onSubmit}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: 6 },
  import: {
    minHeight: sizes.control,
    borderRadius: radius.control,
    boxShadow: 'none',
  },
});
