import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAccountDeletionMutation,
  useSignOutMutation,
} from '../../hooks/queries/auth';
import { showErrorToast } from '../../i18n/errors';
import { requireOnline } from '../../services/requireOnline';
import { requestConfirmation } from '../../store/confirmation';
import { useUnsentMessageCount } from '../../store/outbox';
import { showToast } from '../../store/toast';
import { useUnfinishedUploadCount } from '../../store/uploads';
import { Card, Divider } from '../Card';
import { ListRow } from '../ListRow';

export function AccountActions(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOutMutation();
  const accountDeletion = useAccountDeletionMutation();
  const messageCount = useUnsentMessageCount();
  const uploadCount = useUnfinishedUploadCount();

  async function confirmSignOut(): Promise<void> {
    const warnings = [
      messageCount > 0 &&
        t('settings.signOut.unsentMessages', { total: messageCount }),
      uploadCount > 0 &&
        t('settings.signOut.unfinishedUploads', { total: uploadCount }),
      t('settings.signOut.message'),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.title'),
      message: warnings.filter(Boolean).join('\n'),
      confirmLabel: t('settings.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      signOut.mutate();
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.deleteAccount.title'),
      message: t('settings.deleteAccount.message'),
      confirmLabel: t('settings.deleteAccount.action'),
      requiredText: t('settings.deleteAccount.requiredText'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await accountDeletion
        .mutateAsync()
        .then(
          () => showToast(t('settings.deleteAccount.done')),
          showErrorToast,
        );
    }
  }

  return (
    <Card isFlush>
      <ListRow
        icon={LogOut}
        title={t('settings.signOut.action')}
        trailing={null}
        onPress={requireOnline(confirmSignOut)}
      />
      <Divider />
      <ListRow
        icon={Trash}
        title={t('settings.deleteAccount.action')}
        isDestructive
        trailing={null}
        onPress={requireOnline(confirmDeletion)}
      />
    </Card>
  );
}
