import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfileMutation, type Profile } from '../../hooks/queries/profile';
import { showErrorToast } from '../../i18n/errors';
import { showToast } from '../../store/toast';
import { Avatar } from '../Avatar';
import { PhotoUploadButton } from '../media/PhotoUploadButton';

/** Saves a change of photo at once, independently of the form. */
export function AvatarEditor({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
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
      <PhotoUploadButton
        variant="plain"
        label={label}
        isSaving={profileMutation.isPending}
        onUploaded={media => saveAvatar(media.id)}
        onRemove={profile.avatarUrl ? () => saveAvatar(null) : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({ editor: { alignItems: 'center' } });
