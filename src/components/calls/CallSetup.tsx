import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PermissionName } from '../../device/permissions';
import { AppText } from '../AppText';
import { PermissionNotice } from '../PermissionNotice';
import { IdleControls, type IdleControlsProps } from './CallControls';
import { CallFrame } from './CallFrame';
import { CallPeer } from './CallPeer';

export interface CallSetupProps extends IdleControlsProps {
  conversationId: string;
  deniedPermission: PermissionName | null;
}

/** The screen until both permissions are granted and the call starts. */
export function CallSetup({
  conversationId,
  deniedPermission,
  ...controlProps
}: CallSetupProps): ReactElement {
  const { t } = useTranslation();
  return (
    <CallFrame controls={<IdleControls {...controlProps} />}>
      {deniedPermission ? (
        <PermissionNotice permission={deniedPermission} />
      ) : (
        <CallPeer conversationId={conversationId}>
          <AppText variant="input" color="textSecondary">
            {t('calls.title')}
          </AppText>
        </CallPeer>
      )}
    </CallFrame>
  );
}
