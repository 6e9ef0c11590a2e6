import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFileSize } from '../../i18n/format';
import { requestConfirmation } from '../../store/confirmation';
import { clearOfflineFiles, useOfflineSize } from '../../store/offlineFiles';
import { clearSavedLessons } from '../../store/savedLessons';
import { showToast } from '../../store/toast';
import { ListRow } from '../ListRow';

export function OfflineStorageRow(): ReactElement {
  const { t } = useTranslation();
  const sizeBytes = useOfflineSize();

  async function confirmClearing(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.storage.clearTitle'),
      message: t('settings.storage.clearMessage', {
        size: formatFileSize(sizeBytes),
      }),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await clearSavedLessons();
      clearOfflineFiles();
      showToast(t('settings.storage.cleared'));
    }
  }

  return (
    <ListRow
      icon={HardDriveDownload}
      title={t('settings.storage.title')}
      value={
        sizeBytes > 0 ? formatFileSize(sizeBytes) : t('settings.storage.empty')
      }
      onPress={sizeBytes > 0 ? confirmClearing : undefined}
    />
  );
}
