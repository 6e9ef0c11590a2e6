import { useEffect } from 'react';
import { useDevice } from '../../device/DeviceContext';
import {
  invalidateNotifications,
  storeUnreadCount,
} from '../../hooks/queries/notifications';
import { invalidateProfile } from '../../hooks/queries/profile';
import { usePushMessage } from '../../hooks/usePushMessage';
import { useServerEvent } from '../../hooks/useServerEvent';
import { useSession } from '../../store/session';

/** Registers the session for pushes, and keeps the notification queries current. */
export function NotificationSync(): null {
  const { pushGateway } = useDevice();
  const token = useSession(state => state.token);

  useEffect(() => {
    pushGateway.register(token);
    return () => pushGateway.register(null);
  }, [pushGateway, token]);

  usePushMessage(({ data }) => {
    if (data.notificationId) {
      void invalidateNotifications();
    }
    if (data.kind === 'verification') {
      void invalidateProfile();
    }
  });
  useServerEvent('notifications:changed', storeUnreadCount);
  return null;
}
