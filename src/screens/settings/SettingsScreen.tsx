import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { PageHeader } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenScroll } from '../../components/ScreenScroll';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { AccountActions } from '../../components/settings/AccountActions';
import { LanguageControl } from '../../components/settings/LanguageControl';
import { NotificationSwitches } from '../../components/settings/NotificationSwitches';
import { OfflineStorageRow } from '../../components/settings/OfflineStorageRow';
import { useDevice } from '../../device/DeviceContext';
import { usePreferences, type ThemeMode } from '../../store/preferences';
import { spacing } from '../../theme';

const THEME_MODES: ThemeMode[] = ['system', 'light', 'dark'];

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appVersion } = useDevice().system;
  const themeMode = usePreferences(state => state.themeMode);
  return (
    <Screen header={<PageHeader title={t('common.tabs.Settings')} />}>
      <ScreenScroll>
        <Card style={styles.appearance}>
          <SectionHeader title={t('settings.language')} />
          <LanguageControl />
          <SectionHeader title={t('settings.theme.title')} />
          <SegmentedControl
            label={t('settings.theme.title')}
            options={THEME_MODES.map(value => ({
              value,
              label: t(`settings.theme.${value}`),
            }))}
            value={themeMode}
            onChange={mode => usePreferences.setState({ themeMode: mode })}
          />
        </Card>
        <SectionHeader title={t('settings.notifications.title')} />
        <NotificationSwitches />
        <Card isFlush>
          <OfflineStorageRow />
          <Divider />
          <ListRow
            icon={LifeBuoy}
            title={t('help.title')}
            onPress={() => navigation.navigate('Help')}
          />
          <Divider />
          <ListRow
            icon={ShieldCheck}
            title={t('help.privacy.shortTitle')}
            subtitle={t('help.privacy.title')}
            onPress={() => navigation.navigate('PrivacyPolicy')}
          />
        </Card>
        <AccountActions />
        <AppText variant="caption" color="textSecondary" align="center">
          {t('settings.version', { version: appVersion })}
        </AppText>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ appearance: { gap: spacing.md } });
