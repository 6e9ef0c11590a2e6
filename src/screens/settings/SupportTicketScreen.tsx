import Joi from 'joi';
import Check from 'lucide-react-native/icons/check';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenScroll } from '../../components/ScreenScroll';
import { FormField } from '../../components/TextField';
import { useDevice } from '../../device/DeviceContext';
import { useSupportTicketMutation } from '../../hooks/queries/supportTickets';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import type { RootScreenProps } from '../../navigation/types';

const ticketSchema = Joi.object({
  subject: Joi.string().trim().max(200),
  text: Joi.string().trim().max(5000),
});

export function SupportTicketScreen({
  route,
  navigation,
}: RootScreenProps<'SupportTicket'>): ReactElement {
  const { t } = useTranslation();
  const { deviceModel, operatingSystem, appVersion } = useDevice().system;
  const ticket = useSupportTicketMutation();
  const form = useForm({
    initialValues: { subject: '', text: '', ...route.params },
    schema: ticketSchema,
    onSubmit: values => ticket.mutateAsync(values),
  });
  useDiscardGuard(form.dirty && !ticket.isSuccess);
  const header = <StackHeader title={t('help.ticket.title')} />;

  if (ticket.isSuccess) {
    return (
      <Screen header={header}>
        <ScreenScroll>
          <EmptyState
            icon={MailCheck}
            accentIcons={[Check, Send]}
            title={t('help.ticket.sentTitle')}
            message={t('help.ticket.sentMessage')}
          >
            <Button
              label={t('common.actions.done')}
              onPress={navigation.goBack}
            />
          </EmptyState>
        </ScreenScroll>
      </Screen>
    );
  }
  const details = [
    deviceModel,
    operatingSystem,
    t('settings.version', { version: appVersion }),
  ].join(' · ');
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('help.ticket.send')}
          onPress={form.submitForm}
          isLoading={form.isSubmitting}
        />
      }
    >
      <ScreenScroll>
        <FormField
          form={form}
          name="subject"
          label={t('help.ticket.subject')}
        />
        <FormField
          form={form}
          name="text"
          label={t('help.ticket.text')}
          placeholder={t('help.ticket.textPlaceholder')}
          hint={t('help.ticket.deviceNote', { details })}
          multiline
        />
      </ScreenScroll>
    </Screen>
  );
}
