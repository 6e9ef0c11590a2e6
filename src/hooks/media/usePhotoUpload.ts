import { useDevice } from '../../device/DeviceContext';
import type { Media } from '../../services/media/fileTypes';
import { reportPickerError } from '../../services/media/reportPickerError';
import { usePermission, type PermissionState } from '../usePermission';
import { useMediaUpload, type MediaUpload } from './useMediaUpload';

export interface PhotoUpload extends Omit<MediaUpload, 'upload'> {
  /** Resolves to null if no photo was picked or its upload did not finish. */
  pickPhoto(source: 'camera' | 'gallery'): Promise<Media | null>;
  permission: PermissionState;
}

/** Picks a photo and uploads it. `PhotoSourceSheet` is its menu and its permission notice. */
export function usePhotoUpload(): PhotoUpload {
  const { pickers } = useDevice();
  const permission = usePermission();
  const { upload, progress, cancel } = useMediaUpload();

  async function pickPhoto(
    source: 'camera' | 'gallery',
  ): Promise<Media | null> {
    if (
      source === 'camera' &&
      !(await permission.requestPermissions('camera'))
    ) {
      return null;
    }
    const file = await pickers.pickPhoto(source).catch(reportPickerError);
    return file && upload(file);
  }

  return { pickPhoto, progress, cancel, permission };
}
