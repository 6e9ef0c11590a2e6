import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadNotificationCount } from '../../hooks/queries/notifications';
import { IconButton } from '../IconButton';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Bell}
      label={t('notifications.title')}
      unreadCount={useUnreadNotificationCount()}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
