import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import type { LocalFile } from '../../device/files';
import { formatFileSize } from '../../i18n/format';
import { getMediaKind } from '../../services/media/fileTypes';
import { createStyles, radius, spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { FileIcon } from '../media/FileIcon';

export interface SelectedFilesProps {
  files: LocalFile[];
  onRemove(file: LocalFile): void;
}

/** The attachments that the next Send will send. */
export function SelectedFiles({
  files,
  onRemove,
}: SelectedFilesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { Image } = useDevice().views;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.files}
    >
      {files.map(file => (
        <View key={file.uri} style={styles.file}>
          {getMediaKind(file.contentType) === 'image' ? (
            <Image uri={file.uri} fit="cover" style={styles.thumbnail} />
          ) : (
            <FileIcon contentType={file.contentType} />
          )}
          <View style={styles.details}>
            <AppText variant="label" numberOfLines={1}>
              {file.name}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {formatFileSize(file.sizeBytes)}
            </AppText>
          </View>
          <IconButton
            icon={X}
            variant="plain"
            label={t('chat.attachment.remove', { name: file.name })}
            onPress={() => onRemove(file)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(colors => ({
  files: { gap: spacing.sm },
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 6,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
  thumbnail: { width: 40, height: 40, borderRadius: radius.control },
  details: { maxWidth: 150, marginLeft: spacing.sm },
}));
