import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePhotoUpload } from '../../hooks/media/usePhotoUpload';
import { useProfileMutation, type Profile } from '../../hooks/queries/profile';
import { showErrorToast } from '../../i18n/errors';
import { requireOnline } from '../../services/requireOnline';
import { showToast } from '../../store/toast';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { PhotoSourceSheet } from '../media/PhotoSourceSheet';

/** Saves a change of photo at once, independently of the form. */
export function AvatarEditor({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const photoUpload = usePhotoUpload();
  const profileMutation = useProfileMutation();
  const label = profile.avatarUrl
    ? t('profile.photo.change')
    : t('profile.photo.add');

  function saveAvatar(avatarMediaId: string | null): void {
    profileMutation.mutate(
      { avatarMediaId },
      {
        onSuccess: () => showToast(t('common.saved')),
        onError: showErrorToast,
      },
    );
  }

  return (
    <View style={styles.editor}>
      <Avatar person={profile} size={96} />
      <Button
        variant="plain"
        isCompact
        label={label}
        isLoading={photoUpload.progress !== null || profileMutation.isPending}
        onPress={requireOnline(() => setIsSheetVisible(true))}
      />
      <PhotoSourceSheet
        photoUpload={photoUpload}
        isVisible={isSheetVisible}
        title={label}
        onClose={() => setIsSheetVisible(false)}
        onUploaded={media => saveAvatar(media.id)}
        onRemove={profile.avatarUrl ? () => saveAvatar(null) : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({ editor: { alignItems: 'center' } });
