import BookUser from 'lucide-react-native/icons/book-user';
import Camera from 'lucide-react-native/icons/camera';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import type { PermissionName } from '../../device/permissions';
import type { PermissionState } from '../../hooks/usePermission';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Sheet } from '../Sheet';

const ICONS = { camera: Camera, microphone: Mic, contacts: BookUser };

export interface PermissionNoticeProps {
  permission: PermissionName;
  /** A button for an alternative that needs no permission. */
  children?: ReactNode;
}

/** Explains a denied permission and links to the phone's settings. */
export function PermissionNotice({
  permission,
  children,
}: PermissionNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  return (
    <EmptyState
      icon={ICONS[permission]}
      accentIcons={[Lock, Settings]}
      title={t(`common.permissions.${permission}.title`)}
      message={t(`common.permissions.${permission}.message`)}
    >
      <Button
        label={t('common.permissions.openSettings')}
        onPress={() => permissions.openSettings()}
      />
      {children}
    </EmptyState>
  );
}

/** `PermissionNotice` over a screen that stays usable without the permission. */
export function PermissionSheet({
  state,
}: {
  state: PermissionState;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isVisible={state.deniedPermission !== null}
      title={t('common.permissions.title')}
      onClose={state.dismissDenial}
    >
      {state.deniedPermission && (
        <PermissionNotice permission={state.deniedPermission} />
      )}
    </Sheet>
  );
}
