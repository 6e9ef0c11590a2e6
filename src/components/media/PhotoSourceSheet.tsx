import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoUpload } from '../../hooks/media/usePhotoUpload';
import type { Media } from '../../services/media/fileTypes';
import { ActionSheet, type SheetAction } from '../ActionSheet';
import { PermissionSheet } from '../PermissionNotice';

export interface PhotoSourceSheetProps {
  photoUpload: PhotoUpload;
  isVisible: boolean;
  title: string;
  onClose(): void;
  onUploaded(media: Media): unknown;
  /** Adds the action that removes the current photo. */
  onRemove?: () => unknown;
}

export function PhotoSourceSheet({
  photoUpload,
  onUploaded,
  onRemove,
  ...sheetProps
}: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation();

  async function pickPhoto(source: 'camera' | 'gallery'): Promise<void> {
    const media = await photoUpload.pickPhoto(source);
    if (media) {
      onUploaded(media);
    }
  }

  const actions: SheetAction[] = [
    {
      label: t('materials.photo.camera'),
      icon: Camera,
      onPress: () => pickPhoto('camera'),
    },
    {
      label: t('materials.photo.gallery'),
      icon: Images,
      onPress: () => pickPhoto('gallery'),
    },
  ];
  if (onRemove) {
    actions.push({
      label: t('materials.photo.remove'),
      icon: Trash,
      onPress: onRemove,
      isDestructive: true,
    });
  }
  return (
    <>
      <ActionSheet {...sheetProps} actions={actions} />
      <PermissionSheet state={photoUpload.permission} />
    </>
  );
}
