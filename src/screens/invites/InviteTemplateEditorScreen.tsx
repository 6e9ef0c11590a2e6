import Joi from 'joi';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { StackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { MessagePreview } from '../../components/invites/MessagePreview';
import { Screen } from '../../components/Screen';
import { ScreenScroll } from '../../components/ScreenScroll';
import { SwitchRow } from '../../components/SwitchRow';
import { FormField } from '../../components/TextField';
import { useDevice } from '../../device/DeviceContext';
import {
  useDeleteTemplateMutation,
  useSaveTemplateMutation,
} from '../../hooks/queries/invites';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import type { RootScreenProps } from '../../navigation/types';
import { requireOnline } from '../../services/requireOnline';
import { requestConfirmation } from '../../store/confirmation';
import { useTemplateChoice } from '../../store/inviteTemplate';
import { showToast } from '../../store/toast';
import {
  buildInviteMessage,
  CODE_PLACEHOLDER,
} from '../../utils/inviteMessage';

const templateSchema = Joi.object({
  name: Joi.string().trim().max(80).required(),
  body: Joi.string()
    .trim()
    .max(1000)
    .required()
    .custom((body: string, helpers) =>
      body.includes(CODE_PLACEHOLDER)
        ? body
        : helpers.error('missing_code_placeholder'),
    ),
});

export function InviteTemplateEditorScreen({
  route,
  navigation,
}: RootScreenProps<'InviteTemplateEditor'>): ReactElement {
  const { inviteCode, template } = route.params;
  const { t } = useTranslation();
  const { apiUrl, generateId } = useDevice();
  const [templateId] = useState(() => template?.id ?? generateId());
  const saving = useSaveTemplateMutation(templateId, !template);
  const deletion = useDeleteTemplateMutation(templateId);
  const bodySelection = useRef<{ start: number; end: number } | null>(null);
  const form = useForm({
    initialValues: {
      name: template?.name ?? '',
      body: template?.body ?? '',
      isPromo: template?.isPromo ?? false,
    },
    schema: templateSchema,
    onSubmit: async values => {
      await saving.mutateAsync(values);
      useTemplateChoice.setState({ templateId });
      closeEditor(t('common.saved'));
    },
  });
  const allowRemoval = useDiscardGuard(form.dirty);
  const { body, isPromo } = form.values;

  function closeEditor(confirmation: string): void {
    showToast(confirmation);
    allowRemoval();
    navigation.goBack();
  }

  function insertPlaceholder(): void {
    const { start = body.length, end = body.length } =
      bodySelection.current ?? {};
    const textBefore = body.slice(0, start);
    const separator = /\S$/.test(textBefore) ? ' ' : '';
    bodySelection.current = null;
    void form.setFieldValue(
      'body',
      textBefore + separator + CODE_PLACEHOLDER + body.slice(end),
    );
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('invites.editor.deleteTitle', { name: template?.name }),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(undefined, {
        onSuccess: () => closeEditor(t('invites.editor.deleted')),
      });
    }
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t(template ? 'invites.editor.title' : 'invites.templates.add')}
          action={
            template && (
              <IconButton
                icon={Trash2}
                color="error"
                label={t('invites.editor.delete')}
                isDisabled={deletion.isPending}
                onPress={requireOnline(confirmDeletion)}
              />
            )
          }
        />
      }
      footer={
        <Button
          label={t('common.actions.save')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <ScreenScroll>
        <FormField form={form} name="name" label={t('invites.editor.name')} />
        <FormField
          form={form}
          name="body"
          label={t('invites.editor.body')}
          hint={t('invites.editor.bodyHint')}
          multiline
          onSelectionChange={event => {
            bodySelection.current = event.nativeEvent.selection;
          }}
        />
        <Button
          variant="secondary"
          isCompact
          icon={Plus}
          label={t('invites.editor.insertCode')}
          onPress={insertPlaceholder}
          style={styles.insertButton}
        />
        <MessagePreview
          message={buildInviteMessage(body.trim(), inviteCode, apiUrl)}
        />
        <Card>
          <SwitchRow
            label={t('invites.editor.isPromo')}
            description={t('invites.editor.isPromoHint')}
            value={isPromo}
            onChange={value => form.setFieldValue('isPromo', value)}
          />
        </Card>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ insertButton: { alignSelf: 'flex-start' } });
