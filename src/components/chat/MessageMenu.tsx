import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { showErrorToast, translateErrorCode } from '../../i18n/errors';
import { formatDateTime } from '../../i18n/format';
import { splitLinks } from '../../services/chat/links';
import type { DisplayMessage } from '../../services/chat/timeline';
import { removeFromOutbox, resendMessage } from '../../store/outbox';
import { showToast } from '../../store/toast';
import { ActionSheet, type SheetAction } from '../ActionSheet';

export interface MessageMenuProps {
  message: DisplayMessage;
  isVisible: boolean;
  onClose(): void;
}

export function MessageMenu({
  message,
  isVisible,
  onClose,
}: MessageMenuProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const { text, outboxItem } = message;
  const actions: SheetAction[] = [];

  if (outboxItem?.errorCode) {
    actions.push({
      icon: RotateCw,
      label: t('chat.message.resend'),
      description: translateErrorCode(outboxItem.errorCode),
      onPress: () => resendMessage(message.id),
    });
  }
  if (text) {
    actions.push({
      icon: Copy,
      label: t('chat.message.copy'),
      onPress() {
        sharing.copyText(text);
        showToast(t('chat.message.copied'));
      },
    });
    // A screen reader cannot focus a link inside a text on every platform.
    for (const url of new Set(
      splitLinks(text).flatMap(segment => segment.url ?? []),
    )) {
      actions.push({
        icon: ExternalLink,
        label: url,
        onPress: () => sharing.openUrl(url).catch(showErrorToast),
      });
    }
  }
  if (outboxItem) {
    actions.push({
      icon: Trash,
      label: t('common.actions.delete'),
      isDestructive: true,
      onPress: () => removeFromOutbox([message]),
    });
  }

  return (
    <ActionSheet
      isVisible={isVisible && actions.length > 0}
      title={formatDateTime(message.sentAt)}
      actions={actions}
      onClose={onClose}
    />
  );
}
