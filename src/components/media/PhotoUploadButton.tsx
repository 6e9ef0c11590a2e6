import { useState, type ReactElement } from 'react';
import { usePhotoUpload } from '../../hooks/media/usePhotoUpload';
import { requireOnline } from '../../services/requireOnline';
import { Button, type ButtonProps } from '../Button';
import {
  PhotoSourceSheet,
  type PhotoSourceSheetProps,
} from './PhotoSourceSheet';

export interface PhotoUploadButtonProps
  extends
    Pick<ButtonProps, 'label' | 'variant'>,
    Pick<PhotoSourceSheetProps, 'onUploaded' | 'onRemove'> {
  /** True while the caller saves the uploaded photo. */
  isSaving: boolean;
}

export function PhotoUploadButton({
  label,
  variant,
  isSaving,
  ...handlers
}: PhotoUploadButtonProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const photoUpload = usePhotoUpload();
  return (
    <>
      <Button
        variant={variant}
        isCompact
        label={label}
        isLoading={photoUpload.progress !== null || isSaving}
        onPress={requireOnline(() => setIsSheetVisible(true))}
      />
      <PhotoSourceSheet
        {...handlers}
        photoUpload={photoUpload}
        isVisible={isSheetVisible}
        title={label}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
