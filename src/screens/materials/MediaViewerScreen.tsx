import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { describeFile } from '../../components/media/describeFile';
import { FileViewer } from '../../components/media/FileViewer';
import { Screen } from '../../components/Screen';
import { useDevice } from '../../device/DeviceContext';
import { useShareMaterialMutation } from '../../hooks/queries/materials';
import type { RootScreenProps } from '../../navigation/types';
import { ensureLocalUri } from '../../services/media/download';
import { getMediaKind } from '../../services/media/fileTypes';

export function MediaViewerScreen({
  route,
}: RootScreenProps<'MediaViewer'>): ReactElement {
  const { file, material } = route.params;
  const { t } = useTranslation();
  const { files, sharing } = useDevice();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const title = material?.title ?? file.fileName;

  const shareLinkMutation = useShareMaterialMutation();
  const shareFileMutation = useMutation({
    mutationFn: async () =>
      sharing.shareFile({
        uri: await ensureLocalUri(files, file),
        name: file.fileName,
        contentType: file.contentType,
      }),
  });

  // A video may have 2 GB, so it is shared by its link.
  function shareMedia(): void {
    if (material && getMediaKind(file.contentType) === 'video') {
      shareLinkMutation.mutate(material);
    } else {
      shareFileMutation.mutate();
    }
  }

  return (
    <Screen
      offlineText={null}
      header={
        <StackHeader
          title={title}
          subtitle={describeFile(file)}
          action={
            <IconButton
              icon={Share}
              label={t('common.actions.share')}
              isDisabled={
                shareLinkMutation.isPending || shareFileMutation.isPending
              }
              onPress={shareMedia}
            />
          }
        />
      }
    >
      <FileViewer
        key={`${file.id}:${attemptIndex}`}
        file={file}
        title={title}
        onRetry={() => setAttemptIndex(attemptIndex + 1)}
      />
    </Screen>
  );
}
