import { useNavigation } from '@react-navigation/native';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useCodeRequestMutation,
  type SignInContact,
} from '../../hooks/queries/auth';
import { useForm } from '../../hooks/useForm';
import { ApiError, hasErrorCode } from '../../services/api/ApiError';
import { createStyles, spacing } from '../../theme';
import { normalizePhone } from '../../utils/phone';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FormField } from '../TextField';

export type SignInMethod = 'phone' | 'email';

const emailRule = Joi.string().email({ tlds: false });
const SCHEMAS = {
  phone: Joi.object({
    phone: Joi.string()
      .trim()
      .custom(
        (text, helpers) =>
          normalizePhone(text) ?? helpers.error('invalid_phone'),
      ),
  }),
  email: Joi.object({
    email: Joi.string()
      .trim()
      .lowercase()
      .custom((text, helpers) =>
        emailRule.validate(text).error ? helpers.error('invalid_email') : text,
      ),
  }),
};

function hasCountryCode(phone: string): boolean {
  return phone.includes('+') || phone.replace(/\D/g, '').length > 9;
}

export function ContactForm({
  method,
}: {
  method: SignInMethod;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const codeRequest = useCodeRequestMutation();

  async function requestCode(contact: SignInContact): Promise<void> {
    try {
      const { resendAfterSec, isDelayed } =
        await codeRequest.mutateAsync(contact);
      navigation.navigate('CodeEntry', {
        contact,
        waitSec: resendAfterSec,
        status: isDelayed ? 'delayed' : 'sent',
      });
    } catch (error) {
      // The next screen accepts a code that was already sent, and counts down a lock.
      if (!(
        error instanceof ApiError &&
        hasErrorCode(error, 'resend_too_early', 'sign_in_locked')
      )) {
        throw error;
      }
      navigation.navigate('CodeEntry', {
        contact,
        waitSec: error.retryAfterSec ?? 0,
        status: error.code === 'sign_in_locked' ? 'locked' : 'sent',
      });
    }
  }

  const form = useForm({
    initialValues: { phone: '', email: '' },
    schema: SCHEMAS[method],
    onSubmit: ({ phone, email }) =>
      requestCode(method === 'phone' ? { phone } : { email }),
  });
  const fieldProps = {
    form,
    isLabelHidden: true,
    enterKeyHint: 'go',
    onSubmitEditing: form.submitForm,
  } as const;

  return (
    <>
      {method === 'phone' ? (
        <FormField
          {...fieldProps}
          key="phone"
          name="phone"
          label={t('auth.phoneLabel')}
          placeholder="90 123 45 67"
          inputMode="tel"
          autoComplete="tel"
          leading={
            !hasCountryCode(form.values.phone) && (
              <View style={styles.countryCode}>
                <AppText variant="rowTitle">+998</AppText>
              </View>
            )
          }
        />
      ) : (
        <FormField
          {...fieldProps}
          key="email"
          name="email"
          label={t('auth.emailLabel')}
          placeholder={t('auth.emailPlaceholder')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <Button
        label={t('auth.requestCode')}
        onPress={form.submitForm}
        isLoading={form.isSubmitting}
      />
    </>
  );
}

const useStyles = createStyles(colors => ({
  countryCode: {
    paddingRight: spacing.md,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
}));
