import type { Area } from '../../navigation/types';

export type NotificationRoutes = { Notifications: undefined };

export const notificationArea: Area = { screens: {} };
