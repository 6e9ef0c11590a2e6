import Lock from 'lucide-react-native/icons/lock';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenScroll } from '../../components/ScreenScroll';
import {
  useCodeRequestMutation,
  useSignInMutation,
} from '../../hooks/queries/auth';
import { useCountdown } from '../../hooks/useCountdown';
import { describeError } from '../../i18n/errors';
import { formatDuration } from '../../i18n/format';
import type { RootScreenProps } from '../../navigation/types';
import { ApiError } from '../../services/api/ApiError';
import { showToast } from '../../store/toast';
import { createStyles, fonts, radius, spacing, useTheme } from '../../theme';
import { formatPhone } from '../../utils/phone';

export function CodeEntryScreen({
  route,
}: RootScreenProps<'CodeEntry'>): ReactElement {
  const { contact, waitSec, status } = route.params;
  const isLocked = status === 'locked';
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const input = useRef<OtpInputRef>(null);
  const signIn = useSignInMutation(contact);
  const codeRequest = useCodeRequestMutation();
  const [resendSec, restartResend] = useCountdown(isLocked ? 0 : waitSec);
  const [lockSec, restartLock] = useCountdown(isLocked ? waitSec : 0);
  const [error, setError] = useState<Error | null>(null);
  const isDelayed = codeRequest.data?.isDelayed ?? status === 'delayed';

  function handleError(failure: Error): void {
    input.current?.clear();
    if (failure instanceof ApiError && failure.code === 'sign_in_locked') {
      restartLock(failure.retryAfterSec ?? 0);
    } else {
      setError(failure);
    }
  }

  function verifyCode(code: string): void {
    setError(null);
    signIn.mutate(code, { onError: handleError });
  }

  function resendCode(): void {
    setError(null);
    codeRequest.mutate(contact, {
      onSuccess: ({ resendAfterSec }) => {
        restartResend(resendAfterSec);
        showToast(t('auth.code.resent'));
      },
      onError: handleError,
    });
  }

  return (
    <Screen header={<StackHeader title={t('auth.code.title')} />}>
      <ScreenScroll contentStyle={styles.content}>
        <View style={styles.intro}>
          <AppText variant="header" align="center">
            {'phone' in contact ? formatPhone(contact.phone) : contact.email}
          </AppText>
          {lockSec === 0 && (
            <AppText color="textSecondary" align="center">
              {isDelayed ? t('auth.code.delayed') : t('auth.code.sentTo')}
            </AppText>
          )}
        </View>
        {lockSec > 0 ? (
          <Banner
            icon={Lock}
            tone="error"
            text={t('auth.code.lockedFor', { time: formatDuration(lockSec) })}
          />
        ) : (
          <>
            <OtpInput
              ref={input}
              numberOfDigits={6}
              type="numeric"
              focusColor={colors.primary}
              onFilled={verifyCode}
              textInputProps={{ 'aria-label': t('auth.code.label') }}
              textProps={{ maxFontSizeMultiplier: 1.3 }}
              theme={{
                containerStyle: styles.digits,
                pinCodeContainerStyle: {
                  ...styles.digit,
                  ...(error && styles.invalidDigit),
                },
                pinCodeTextStyle: styles.digitText,
              }}
            />
            {error && (
              <AppText color="error" align="center" role="alert">
                {describeError(error)}
              </AppText>
            )}
            {signIn.isPending && (
              <AppText color="textSecondary" align="center">
                {t('auth.code.checking')}
              </AppText>
            )}
            <Button
              variant="plain"
              label={
                resendSec > 0
                  ? t('auth.code.resendIn', { time: formatDuration(resendSec) })
                  : t('auth.code.resend')
              }
              isDisabled={resendSec > 0}
              isLoading={codeRequest.isPending}
              onPress={resendCode}
            />
          </>
        )}
      </ScreenScroll>
    </Screen>
  );
}

const useStyles = createStyles(colors => ({
  content: { gap: spacing.lg },
  intro: {
    gap: spacing.sm,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.sm,
  },
  digits: { gap: spacing.sm },
  digit: {
    flex: 1,
    width: 'auto',
    height: 60,
    borderRadius: radius.control,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  invalidDigit: { borderColor: colors.error },
  digitText: { fontFamily: fonts.bold, fontSize: 24, color: colors.text },
}));
