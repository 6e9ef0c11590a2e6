import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ImportSourceForm } from '../../components/tests/import/ImportSourceForm';
import { useDevice } from '../../device/DeviceContext';
import {
  useQuestionImportMutation,
  type ImportSource,
} from '../../hooks/queries/questionImports';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { describeError } from '../../i18n/errors';
import type { RootScreenProps } from '../../navigation/types';
import { reportPickerError } from '../../services/media/reportPickerError';
import { requireOnline } from '../../services/requireOnline';

export function QuestionImportScreen({
  navigation,
  route,
}: RootScreenProps<'QuestionImport'>): ReactElement {
  const { t } = useTranslation();
  const { pickers } = useDevice();
  const [text, setText] = useState('');
  const { mutate, variables, error, isPending } = useQuestionImportMutation();
  const isFileSource = variables !== undefined && 'file' in variables;
  const errorText = error ? describeError(error) : undefined;
  const hasText = text.trim() !== '';
  // A confirmed preview removes this screen from beneath itself, which discards nothing.
  useDiscardGuard(useIsFocused() && hasText);

  function importSource(source: ImportSource): void {
    const fileName = 'file' in source ? source.file.name : undefined;
    mutate(source, {
      onSuccess: result =>
        navigation.navigate('ImportPreview', {
          ...route.params,
          result,
          fileName,
        }),
    });
  }

  async function importFile(): Promise<void> {
    const files = await pickers
      .pickDocuments({ multiple: false })
      .catch(reportPickerError);
    if (files?.[0]) {
      importSource({ file: files[0] });
    }
  }

  return (
    <Screen
      header={<StackHeader title={t('tests.import.title')} />}
      footer={
        <Button
          label={t('tests.import.read')}
          isDisabled={!hasText}
          isLoading={isPending && !isFileSource}
          onPress={() => importSource({ text })}
        />
      }
    >
      <ImportSourceForm
        text={text}
        textError={isFileSource ? undefined : errorText}
        fileError={isFileSource ? errorText : undefined}
        isReadingFile={isPending && isFileSource}
        onChangeText={setText}
        onPaste={pastedText => {
          setText(pastedText);
          importSource({ text: pastedText });
        }}
        onPickFile={requireOnline(importFile)}
      />
    </Screen>
  );
}
