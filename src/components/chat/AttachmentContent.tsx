import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { useMessageFileUri } from '../../hooks/chat/useMessageFileUri';
import { useOpenMedia } from '../../hooks/media/useOpenMedia';
import { formatFileSize } from '../../i18n/format';
import {
  describeAttachment,
  type DisplayMessage,
} from '../../services/chat/timeline';
import { removeFromOutbox, useOutboxProgress } from '../../store/outbox';
import { createStyles, radius, spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { FileIcon } from '../media/FileIcon';
import { ProgressBar } from '../ProgressBar';
import { Touchable } from '../Touchable';

export interface AttachmentContentProps {
  message: DisplayMessage;
  onLongPress(): void;
}

function UploadProgress({
  message,
}: {
  message: DisplayMessage;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const fraction = useOutboxProgress(state => state[message.id] ?? 0);
  return (
    <View style={styles.upload}>
      <View style={styles.progress}>
        <ProgressBar
          fraction={fraction}
          label={t('chat.attachment.uploading')}
          color="text"
        />
      </View>
      <AppText variant="caption">{Math.round(fraction * 100)}%</AppText>
      <IconButton
        icon={X}
        variant="plain"
        label={t('chat.attachment.cancelUpload')}
        onPress={() => removeFromOutbox([message])}
      />
    </View>
  );
}

export function AttachmentContent({
  message,
  onLongPress,
}: AttachmentContentProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { Image } = useDevice().views;
  const openMedia = useOpenMedia();
  const uri = useMessageFileUri(message);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const { name, contentType, sizeBytes, isImage } = describeAttachment(message);
  const isOwn = message.status !== null;
  const hasPreview = isImage && (uri === null || uri !== failedUri);

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={`${isImage ? t('chat.attachment.photo') : name}, ${formatFileSize(sizeBytes)}`}
        onPress={() =>
          message.media ? openMedia(message.media) : onLongPress()
        }
        onLongPress={onLongPress}
        style={hasPreview ? styles.preview : styles.file}
      >
        {hasPreview ? (
          uri && (
            <Image
              uri={uri}
              fit="cover"
              style={StyleSheet.absoluteFill}
              onError={() => setFailedUri(uri)}
            />
          )
        ) : (
          <>
            <FileIcon contentType={contentType} />
            <View style={styles.details}>
              <AppText
                weight="semibold"
                color={isOwn ? 'onPrimary' : 'text'}
                numberOfLines={2}
              >
                {name}
              </AppText>
              <AppText
                variant="caption"
                color={isOwn ? 'onPrimary' : 'textSecondary'}
              >
                {formatFileSize(sizeBytes)}
              </AppText>
            </View>
          </>
        )}
      </Touchable>
      {message.status === 'sending' && <UploadProgress message={message} />}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  container: { gap: spacing.sm },
  file: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  details: { flexShrink: 1 },
  preview: {
    minWidth: 232,
    height: 174,
    marginTop: -spacing.xs,
    marginHorizontal: -spacing.sm,
    marginBottom: 2,
    borderRadius: radius.control,
    backgroundColor: colors.skeleton,
    overflow: 'hidden',
  },
  upload: {
    minWidth: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  progress: { flex: 1 },
}));
