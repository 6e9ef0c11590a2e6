import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { StackHeader } from '../../components/Header';
import { AvatarEditor } from '../../components/profile/AvatarEditor';
import {
  ProfileFields,
  useProfileForm,
} from '../../components/profile/ProfileFields';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenScroll } from '../../components/ScreenScroll';
import { LanguageControl } from '../../components/settings/LanguageControl';
import { useProfileQuery, type Profile } from '../../hooks/queries/profile';
import { showToast } from '../../store/toast';

function ProfileEditor({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useProfileForm(profile, () => {
    showToast(t('common.saved'));
    navigation.goBack();
  });
  return (
    <Screen
      header={<StackHeader title={t('profile.editTitle')} />}
      footer={
        <Button
          label={t('common.actions.save')}
          onPress={form.submitForm}
          isLoading={form.isSubmitting}
        />
      }
    >
      <ScreenScroll>
        <AvatarEditor profile={profile} />
        <ProfileFields form={form} />
        <AppText variant="label">{t('settings.language')}</AppText>
        <LanguageControl />
      </ScreenScroll>
    </Screen>
  );
}

export function ProfileEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const profileQuery = useProfileQuery();
  return profileQuery.data ? (
    <ProfileEditor profile={profileQuery.data} />
  ) : (
    <Screen header={<StackHeader title={t('profile.editTitle')} />}>
      <QueryView query={profileQuery} errorTitle={t('profile.loadFailed')}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
