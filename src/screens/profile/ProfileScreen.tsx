import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '../../components/Card';
import { PageHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { IdentityCard } from '../../components/profile/IdentityCard';
import { ProfileCard } from '../../components/profile/ProfileCard';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenScroll } from '../../components/ScreenScroll';
import { SkeletonBlock, SkeletonRows } from '../../components/Skeleton';
import { useProfileQuery, type Profile } from '../../hooks/queries/profile';
import { LOCALE_OPTIONS, useLocale } from '../../i18n';
import { requireOnline } from '../../services/requireOnline';
import { radius } from '../../theme';
import { formatPhone } from '../../utils/phone';

function DetailsCard({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  return (
    <Card isFlush>
      <ListRow
        icon={Landmark}
        title={t('profile.institution')}
        value={
          profile.institution
            ? t('profile.changeInstitution')
            : t('profile.chooseInstitution')
        }
        onPress={requireOnline(() => navigation.navigate('InstitutionPicker'))}
      />
      <Divider />
      <ListRow
        icon={Languages}
        title={t('settings.language')}
        value={LOCALE_OPTIONS.find(option => option.value === locale)?.label}
        onPress={() => navigation.navigate('Main', { screen: 'Settings' })}
      />
      <Divider />
      {profile.phone ? (
        <ListRow
          icon={Phone}
          title={t('auth.phone')}
          value={formatPhone(profile.phone)}
        />
      ) : null}
      {profile.phone && profile.email ? <Divider /> : null}
      {profile.email ? (
        <ListRow icon={Mail} title={t('auth.email')} value={profile.email} />
      ) : null}
    </Card>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profileQuery = useProfileQuery();
  const editButton = profileQuery.data && (
    <IconButton
      icon={Pencil}
      label={t('profile.editTitle')}
      onPress={requireOnline(() => navigation.navigate('ProfileEditor'))}
    />
  );
  const skeleton = (
    <>
      <SkeletonBlock height={200} cornerRadius={radius.card} />
      <SkeletonBlock height={136} cornerRadius={radius.card} />
      <SkeletonRows count={3} />
    </>
  );
  return (
    <Screen
      header={
        <PageHeader title={t('common.tabs.Profile')} action={editButton} />
      }
      offlineText={profileQuery.data ? undefined : null}
    >
      <QueryView
        query={profileQuery}
        errorTitle={t('profile.loadFailed')}
        skeleton={skeleton}
      >
        {profile => (
          <ScreenScroll onRefresh={profileQuery.refetch}>
            <ProfileCard profile={profile} />
            <IdentityCard profile={profile} />
            <DetailsCard profile={profile} />
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}
