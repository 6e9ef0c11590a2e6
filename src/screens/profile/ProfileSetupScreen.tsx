import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PageHeader } from '../../components/Header';
import { InstitutionLogo } from '../../components/InstitutionLogo';
import { ListRow } from '../../components/ListRow';
import {
  ProfileFields,
  useProfileForm,
} from '../../components/profile/ProfileFields';
import { Screen } from '../../components/Screen';
import { ScreenScroll } from '../../components/ScreenScroll';
import { LanguageControl } from '../../components/settings/LanguageControl';
import { IconTile } from '../../components/IconTile';
import Landmark from 'lucide-react-native/icons/landmark';
import { useProfileQuery } from '../../hooks/queries/profile';
import type { RootScreenProps } from '../../navigation/types';
import { requireOnline } from '../../services/requireOnline';

export function ProfileSetupScreen({
  navigation,
}: RootScreenProps<'ProfileSetup'>): ReactElement {
  const { t } = useTranslation();
  const institution = useProfileQuery().data?.institution;
  const openCourses = (): void => navigation.replace('Main');
  const form = useProfileForm(undefined, openCourses);

  return (
    <Screen
      header={<PageHeader title={t('profile.setup.title')} />}
      footer={
        <>
          <Button
            label={t('profile.setup.continue')}
            onPress={form.submitForm}
            isLoading={form.isSubmitting}
          />
          <Button
            label={t('profile.setup.postpone')}
            variant="plain"
            isCompact
            onPress={openCourses}
          />
        </>
      }
    >
      <ScreenScroll>
        <AppText color="textSecondary">{t('profile.setup.message')}</AppText>
        <Card isFlush>
          <ListRow
            leading={
              institution ? (
                <InstitutionLogo institution={institution} size={40} />
              ) : (
                <IconTile icon={Landmark} />
              )
            }
            title={institution?.name ?? t('profile.institution')}
            subtitle={
              institution
                ? t('profile.changeInstitution')
                : t('profile.chooseInstitution')
            }
            onPress={requireOnline(() =>
              navigation.navigate('InstitutionPicker'),
            )}
          />
        </Card>
        <ProfileFields form={form} />
        <AppText variant="label">{t('settings.language')}</AppText>
        <LanguageControl />
      </ScreenScroll>
    </Screen>
  );
}
