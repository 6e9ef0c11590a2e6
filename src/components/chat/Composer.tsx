import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import type { LocalFile } from '../../device/files';
import { useVoiceRecorder } from '../../hooks/chat/useVoiceRecorder';
import { usePermission } from '../../hooks/usePermission';
import { useStoredDraft } from '../../hooks/useStoredDraft';
import { showErrorToast } from '../../i18n/errors';
import { formatNumber } from '../../i18n/format';
import { enqueueMessage } from '../../store/outbox';
import { createStyles, sizes, spacing, typography } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { PermissionSheet } from '../PermissionNotice';
import { BareInput } from '../TextField';
import { AttachButton } from './AttachButton';
import { RecordButton } from './RecordButton';
import { RecordingBar } from './RecordingBar';
import { SelectedFiles } from './SelectedFiles';

const MAX_TEXT_LENGTH = 4000;

export function Composer({
  conversationId,
}: {
  conversationId: string;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const device = useDevice();
  const permission = usePermission();
  const draft = useStoredDraft<string>(`message:${conversationId}`);
  const [typedText, setTypedText] = useState<string | null>(null);
  const [files, setFiles] = useState<LocalFile[]>([]);
  const [isHeld, setIsHeld] = useState(false);
  const recorder = useVoiceRecorder(permission, ({ file, ...details }) =>
    enqueueMessage(
      device,
      { conversationId, kind: 'voice', ...details },
      file,
    ).catch(showErrorToast),
  );

  const { recording } = recorder;
  const inputText = typedText ?? draft.restored ?? '';
  const text = inputText.trim();
  // The server counts code points, so an emoji is one character.
  const characterCount = [...text].length;
  const isTooLong = characterCount > MAX_TEXT_LENGTH;
  const canSend = recording ? !isHeld : text !== '' || files.length > 0;

  function changeText(value: string): void {
    setTypedText(value);
    draft.saveDraft(value);
  }

  /** The text becomes the caption of the last file. What cannot be stored returns to the input. */
  async function sendInput(): Promise<void> {
    const remainingFiles = [...files];
    setTypedText('');
    setFiles([]);
    draft.clearDraft();
    try {
      if (files.length === 0) {
        await enqueueMessage(device, { conversationId, kind: 'text', text });
      }
      for (const file of files) {
        const caption = (remainingFiles.length === 1 && text) || null;
        await enqueueMessage(
          device,
          { conversationId, kind: 'file', text: caption },
          file,
        );
        remainingFiles.shift();
      }
    } catch (error) {
      changeText(inputText);
      setFiles(remainingFiles);
      showErrorToast(error);
    }
  }

  return (
    <>
      {files.length > 0 && (
        <SelectedFiles
          files={files}
          onRemove={file => setFiles(files.filter(item => item !== file))}
        />
      )}
      {isTooLong && (
        <AppText variant="caption" color="error" role="alert">
          {t('chat.composer.tooLong', {
            length: formatNumber(characterCount),
            limit: formatNumber(MAX_TEXT_LENGTH),
          })}
        </AppText>
      )}
      <View style={styles.row}>
        <View style={styles.main}>
          <View aria-hidden={recording !== null} style={styles.inputRow}>
            <AttachButton
              permission={permission}
              onPick={file => setFiles(current => [...current, file])}
            />
            <BareInput
              multiline
              aria-label={t('chat.composer.label')}
              placeholder={t('chat.composer.placeholder')}
              value={inputText}
              onChangeText={changeText}
              style={styles.input}
            />
          </View>
          {recording && (
            <RecordingBar
              recording={recording}
              isHeld={isHeld}
              onCancel={recorder.cancelRecording}
            />
          )}
        </View>
        {canSend ? (
          <IconButton
            icon={SendHorizontal}
            variant="primary"
            label={t('chat.composer.send')}
            isDisabled={isTooLong}
            onPress={recording ? recorder.sendRecording : sendInput}
          />
        ) : (
          <RecordButton
            recorder={recorder}
            isHeld={isHeld}
            onHeldChange={setIsHeld}
          />
        )}
      </View>
      <PermissionSheet state={permission} />
    </>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    marginLeft: -spacing.sm,
  },
  main: { flex: 1 },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingVertical: 11,
    paddingHorizontal: spacing.lg,
    lineHeight: typography.input.lineHeight,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.fill,
  },
}));
