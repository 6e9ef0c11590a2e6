import { NotificationSync } from '../../components/notifications/NotificationSync';
import { PushBanner } from '../../components/notifications/PushBanner';
import type { Area } from '../../navigation/types';
import { NotificationsScreen } from './NotificationsScreen';

export type NotificationRoutes = { Notifications: undefined };

export const notificationArea: Area = {
  screens: { Notifications: NotificationsScreen },
  sessionComponents: [NotificationSync, PushBanner],
};
