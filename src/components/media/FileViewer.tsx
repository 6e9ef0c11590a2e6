import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { useMediaSource } from '../../hooks/media/useMediaSource';
import { describeError } from '../../i18n/errors';
import { ApiError, hasErrorCode } from '../../services/api/ApiError';
import {
  ensureLocalUri,
  type FileReference,
} from '../../services/media/download';
import { getMediaKind } from '../../services/media/fileTypes';
import { isOnline } from '../../store/connection';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ProgressBar } from '../ProgressBar';
import { ScreenScroll } from '../ScreenScroll';
import { describeFile } from './describeFile';
import { getFileIcon } from './FileIcon';
import { ViewerError } from './ViewerError';
import { ViewerStage } from './ViewerStage';
import { ZoomableImage } from './ZoomableImage';

interface SystemViewerButtonProps {
  file: FileReference;
  /** Opens the file once without a press. */
  isAutomatic?: boolean;
}

function SystemViewerButton({
  file,
  isAutomatic,
}: SystemViewerButtonProps): ReactElement {
  const { t } = useTranslation();
  const { files } = useDevice();
  const { mutate: openFile, isPending } = useMutation({
    async mutationFn() {
      const uri = await ensureLocalUri(files, file);
      const { fileName: name, contentType } = file;
      await files
        .openInSystemViewer({ uri, name, contentType })
        .catch((error: unknown) => {
          throw new ApiError({ code: 'no_viewer', message: String(error) });
        });
    },
  });
  useEffect(() => {
    if (isAutomatic) {
      openFile();
    }
  }, [isAutomatic, openFile]);
  return (
    <Button
      icon={ExternalLink}
      variant={isAutomatic ? 'primary' : 'secondary'}
      label={t('materials.viewer.openInApp')}
      isLoading={isPending}
      onPress={() => openFile()}
    />
  );
}

export interface FileViewerProps {
  file: FileReference;
  title: string;
  /** The parent retries by remounting the viewer. */
  onRetry(): void;
}

/** Shows PDFs, images, video and audio, and passes other files to the system's viewer. */
export function FileViewer({
  file,
  title,
  onRetry,
}: FileViewerProps): ReactElement {
  const { t } = useTranslation();
  const { Pdf, Video } = useDevice().views;
  const { uri, error, fraction } = useMediaSource(file);
  const [viewState, setViewState] = useState<
    'loading' | 'loaded' | 'failed' | 'offline'
  >('loading');
  const kind = getMediaKind(file.contentType);
  const ContentView = {
    image: ZoomableImage,
    video: Video,
    audio: Video,
    document: file.contentType === 'application/pdf' ? Pdf : null,
  }[kind];

  if (hasErrorCode(error, 'offline') || viewState === 'offline') {
    return (
      <ViewerError
        title={t('materials.viewer.notSavedTitle')}
        message={t('materials.viewer.notSavedMessage')}
        onRetry={onRetry}
      />
    );
  }
  if (error || viewState === 'failed') {
    return (
      <ViewerError
        title={t('materials.viewer.errorTitle')}
        message={
          error ? describeError(error) : t('materials.viewer.unsupported')
        }
        onRetry={onRetry}
      >
        {!error && <SystemViewerButton file={file} />}
      </ViewerError>
    );
  }
  if (!ContentView || (kind === 'document' && !uri)) {
    return (
      <ScreenScroll>
        <EmptyState
          icon={getFileIcon(file.contentType)}
          accentIcons={[ExternalLink, Download]}
          title={t(uri ? 'materials.viewer.external' : 'common.loading')}
          message={describeFile(file)}
        >
          {uri ? (
            <SystemViewerButton file={file} isAutomatic />
          ) : (
            <ProgressBar fraction={fraction} label={t('common.loading')} />
          )}
        </EmptyState>
      </ScreenScroll>
    );
  }
  return (
    <ViewerStage
      isLoading={kind === 'image' ? uri === null : viewState === 'loading'}
    >
      {uri && (
        <ContentView
          uri={uri}
          style={styles.content}
          accessibilityLabel={title}
          onLoad={() => setViewState('loaded')}
          onError={() =>
            setViewState(
              uri.startsWith('http') && !isOnline() ? 'offline' : 'failed',
            )
          }
        />
      )}
    </ViewerStage>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
