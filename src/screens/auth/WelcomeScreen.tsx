import { useState, type ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import {
  ContactForm,
  type SignInMethod,
} from '../../components/auth/ContactForm';
import { IconPattern } from '../../components/IconPattern';
import { Screen } from '../../components/Screen';
import { ScreenScroll } from '../../components/ScreenScroll';
import { SegmentedControl } from '../../components/SegmentedControl';
import { LanguageControl } from '../../components/settings/LanguageControl';
import { Touchable } from '../../components/Touchable';
import { useSignInMethodsQuery } from '../../hooks/queries/auth';
import type { RootScreenProps } from '../../navigation/types';
import { sizes, spacing, useTheme } from '../../theme';

const METHODS: SignInMethod[] = ['phone', 'email'];

export function WelcomeScreen({
  navigation,
}: RootScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isPhoneAvailable = useSignInMethodsQuery().data?.phone ?? true;
  const [method, setMethod] = useState<SignInMethod>('phone');

  return (
    <Screen
      backdrop={
        <View style={styles.pattern}>
          <IconPattern
            rowCount={6}
            color={colors.text}
            opacity={0.16}
            isFading
          />
        </View>
      }
    >
      <ScreenScroll>
        <View style={styles.language}>
          <LanguageControl />
        </View>
        <View style={styles.hero}>
          <AppLogo size={96} />
          <AppText variant="pageTitle" role="heading" style={styles.name}>
            {t('common.appName')}
          </AppText>
          <AppText
            variant="input"
            color="textSecondary"
            align="center"
            style={styles.tagline}
          >
            {t('auth.tagline')}
          </AppText>
        </View>
        <View style={styles.form}>
          {isPhoneAvailable && (
            <SegmentedControl
              label={t('auth.method')}
              options={METHODS.map(value => ({
                value,
                label: t(`auth.${value}`),
              }))}
              value={method}
              onChange={setMethod}
            />
          )}
          <ContactForm method={isPhoneAvailable ? method : 'email'} />
          <Touchable
            role="link"
            onPress={() => navigation.navigate('PrivacyPolicy')}
            style={styles.consent}
          >
            <AppText variant="caption" color="textSecondary" align="center">
              <Trans
                t={t}
                i18nKey="auth.consent"
                components={{ policy: <Text style={styles.link} /> }}
              />
            </AppText>
          </Touchable>
        </View>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pattern: { position: 'absolute', top: 96, left: 0, right: 0, height: 360 },
  language: { alignSelf: 'flex-end', minWidth: 208 },
  hero: {
    flexGrow: 3,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: spacing.lg,
  },
  name: { marginTop: spacing.lg, marginBottom: spacing.sm },
  tagline: { maxWidth: 290 },
  form: {
    flexGrow: 2,
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
  },
  consent: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  link: { textDecorationLine: 'underline' },
});
