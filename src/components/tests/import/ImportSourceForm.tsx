import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useDevice } from '../../../device/DeviceContext';
import { showToast } from '../../../store/toast';
import { createStyles, radius, spacing, useTheme } from '../../../theme';
import { AppText } from '../../AppText';
import { Button } from '../../Button';
import { Card } from '../../Card';
import { IconTile } from '../../IconTile';
import { ListRow } from '../../ListRow';
import { ScreenScroll } from '../../ScreenScroll';
import { SectionHeader } from '../../SectionHeader';
import { SegmentedControl } from '../../SegmentedControl';
import { TextField } from '../../TextField';

const FORMATS = ['hemis', 'lettered', 'signed'] as const;

function FormatExamples(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [format, setFormat] = useState<(typeof FORMATS)[number]>('hemis');
  return (
    <Card style={styles.examples}>
      <SectionHeader title={t('tests.import.formats')} />
      <SegmentedControl
        label={t('tests.import.formats')}
        options={FORMATS.map(value => ({
          value,
          label: t(`tests.import.formatNames.${value}`),
        }))}
        value={format}
        onChange={setFormat}
      />
      <View style={styles.example}>
        <AppText>{t(`tests.import.examples.${format}`)}</AppText>
      </View>
    </Card>
  );
}

export interface ImportSourceFormProps {
  text: string;
  textError?: string;
  fileError?: string;
  isReadingFile: boolean;
  onChangeText(text: string): void;
  onPaste(text: string): void;
  onPickFile(): void;
}

export function ImportSourceForm({
  text,
  textError,
  fileError,
  isReadingFile,
  onChangeText,
  onPaste,
  onPickFile,
}: ImportSourceFormProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { sharing } = useDevice();

  async function pasteClipboard(): Promise<void> {
    const clipboardText = await sharing.readClipboardText();
    if (clipboardText.trim()) {
      onPaste(clipboardText);
    } else {
      showToast(t('tests.import.clipboardEmpty'), 'error');
    }
  }

  return (
    <ScreenScroll>
      <Card isFlush>
        <ListRow
          leading={<IconTile icon={FileUp} />}
          title={t('tests.import.chooseFile')}
          subtitle={t('tests.import.fileHint')}
          trailing={
            isReadingFile ? (
              <ActivityIndicator
                aria-label={t('common.loading')}
                color={colors.brand}
              />
            ) : undefined
          }
          onPress={isReadingFile ? undefined : onPickFile}
        />
      </Card>
      {fileError ? (
        <AppText variant="caption" color="error" role="alert">
          {fileError}
        </AppText>
      ) : null}
      <TextField
        multiline
        autoCorrect={false}
        autoCapitalize="none"
        label={t('tests.import.textLabel')}
        value={text}
        error={textError}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {text === '' && (
        <Button
          icon={ClipboardPaste}
          variant="secondary"
          isCompact
          label={t('tests.import.paste')}
          onPress={pasteClipboard}
        />
      )}
      <FormatExamples />
    </ScreenScroll>
  );
}

const useStyles = createStyles(colors => ({
  input: { maxHeight: 220 },
  examples: { gap: spacing.md },
  example: {
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
}));
