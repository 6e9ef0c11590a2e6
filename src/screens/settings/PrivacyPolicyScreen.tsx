import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenScroll } from '../../components/ScreenScroll';
import { SectionHeader } from '../../components/SectionHeader';
import { uz } from '../../locales/uz';
import { spacing } from '../../theme';

const SECTIONS = Object.keys(
  uz.help.privacy.sections,
) as (keyof typeof uz.help.privacy.sections)[];

export function PrivacyPolicyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <StackHeader
          title={t('help.privacy.shortTitle')}
          subtitle={t('help.privacy.title')}
        />
      }
      offlineText={null}
    >
      <ScreenScroll>
        {SECTIONS.map(section => (
          <Card key={section} style={styles.section}>
            <SectionHeader
              title={t(`help.privacy.sections.${section}.title`)}
            />
            <AppText color="textSecondary">
              {t(`help.privacy.sections.${section}.text`)}
            </AppText>
          </Card>
        ))}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs } });
