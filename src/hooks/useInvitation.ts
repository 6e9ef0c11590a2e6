import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/DeviceContext';
import { useTemplateChoice } from '../store/inviteTemplate';
import { showToast } from '../store/toast';
import { buildInviteMessage } from '../utils/inviteMessage';
import { useTemplateListQuery, type InviteTemplate } from './queries/invites';

export interface Invitation {
  /** The chosen template, or else the first. Without any, `message` has a built-in text. */
  template: InviteTemplate | undefined;
  message: string;
  shareMessage(): Promise<void>;
}

export function useInvitation(inviteCode: string): Invitation {
  const { t } = useTranslation();
  const { apiUrl, sharing } = useDevice();
  const templates = useTemplateListQuery().data;
  const { templateId } = useTemplateChoice();
  const template =
    templates?.find(({ id }) => id === templateId) ?? templates?.[0];
  const message = buildInviteMessage(
    template?.body ?? t('invites.fallbackMessage'),
    inviteCode,
    apiUrl,
  );
  return {
    template,
    message,
    shareMessage: () =>
      sharing
        .shareText(message)
        .catch(() => showToast(t('invites.shareFailed'), 'error')),
  };
}
