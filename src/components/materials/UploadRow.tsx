import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { translateErrorCode } from '../../i18n/errors';
import { formatFileSize } from '../../i18n/format';
import { removeExtension } from '../../services/media/fileTypes';
import { requireOnline } from '../../services/requireOnline';
import { requestConfirmation } from '../../store/confirmation';
import {
  cancelUploads,
  retryUpload,
  useUploadFractions,
  type Upload,
} from '../../store/uploads';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { ProgressBar } from '../ProgressBar';
import { MaterialRowLayout } from './MaterialRowLayout';

export interface UploadRowProps {
  upload: Upload;
}

export function UploadRow({ upload }: UploadRowProps): ReactElement {
  const { t } = useTranslation();
  const fraction = useUploadFractions(fractions => fractions[upload.id]);
  const title = removeExtension(upload.fileName);

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('materials.upload.cancelTitle'),
      message: t('materials.upload.cancelMessage', { title }),
      confirmLabel: t('materials.upload.cancel'),
      cancelLabel: t('materials.upload.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      cancelUploads({ id: upload.id });
    }
  }

  const isFailed = upload.state === 'failed';
  const cancelButton = (
    <IconButton
      icon={isFailed ? Trash : X}
      variant="plain"
      label={t('materials.upload.cancelLabel', { title })}
      onPress={confirmCancellation}
    />
  );

  if (isFailed) {
    return (
      <MaterialRowLayout
        tile={<IconTile icon={CircleAlert} tone="error" />}
        title={title}
        caption={t('materials.upload.failed', {
          reason: translateErrorCode(upload.errorCode ?? 'unknown'),
        })}
        isCaptionError
        action={cancelButton}
        footer={
          <Button
            isCompact
            variant="secondary"
            icon={RefreshCw}
            label={t('common.actions.retry')}
            onPress={requireOnline(() => retryUpload(upload.id))}
          />
        }
      />
    );
  }
  return (
    <MaterialRowLayout
      tile={<IconTile icon={CloudUpload} />}
      title={title}
      caption={t(
        fraction === undefined
          ? 'materials.upload.queued'
          : 'materials.upload.progress',
        {
          percent: Math.floor((fraction ?? 0) * 100),
          size: formatFileSize(upload.sizeBytes),
        },
      )}
      action={cancelButton}
      footer={<ProgressBar fraction={fraction ?? 0} label={title} />}
    />
  );
}
