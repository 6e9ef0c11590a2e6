import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import type { LocalFile } from '../../device/files';
import type { PermissionState } from '../../hooks/usePermission';
import { showErrorToast } from '../../i18n/errors';
import { checkFileSize } from '../../services/media/limits';
import { reportPickerError } from '../../services/media/reportPickerError';
import { ActionSheet } from '../ActionSheet';
import { IconButton } from '../IconButton';

export interface AttachButtonProps {
  permission: PermissionState;
  onPick(file: LocalFile): void;
}

export function AttachButton({
  permission,
  onPick,
}: AttachButtonProps): ReactElement {
  const { t } = useTranslation();
  const { pickers } = useDevice();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  function acceptFile(file: LocalFile): void {
    try {
      checkFileSize(file);
      onPick(file);
    } catch (error) {
      showErrorToast(error);
    }
  }

  function acceptSelection(
    selection: Promise<LocalFile | LocalFile[] | null>,
  ): void {
    selection.then(
      files => [files ?? []].flat().forEach(acceptFile),
      reportPickerError,
    );
  }

  async function takePhoto(): Promise<LocalFile | null> {
    return (await permission.requestPermissions('camera'))
      ? pickers.pickPhoto('camera')
      : null;
  }

  return (
    <>
      <IconButton
        icon={Paperclip}
        variant="plain"
        label={t('chat.attachment.attach')}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        title={t('chat.attachment.attach')}
        onClose={() => setIsMenuVisible(false)}
        actions={[
          {
            icon: ImageIcon,
            label: t('chat.attachment.photo'),
            onPress: () => acceptSelection(pickers.pickPhoto('gallery')),
          },
          {
            icon: Camera,
            label: t('chat.attachment.camera'),
            onPress: () => acceptSelection(takePhoto()),
          },
          {
            icon: Video,
            label: t('chat.attachment.video'),
            onPress: () => acceptSelection(pickers.pickVideo()),
          },
          {
            icon: FileText,
            label: t('chat.attachment.document'),
            onPress: () =>
              acceptSelection(pickers.pickDocuments({ multiple: true })),
          },
        ]}
      />
    </>
  );
}
