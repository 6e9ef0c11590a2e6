import type { Schemas } from '../../../src/services/api/types';
import { apiServer } from '../server';
import { TEACHER_ID } from './profile';

type Notification = Schemas['NotificationResponse'];

let notifications: Notification[] = [];

/** Adds an entry at the end of the list, which is the oldest. */
export function addNotification(
  values: Partial<Notification> = {},
): Notification {
  const id = crypto.randomUUID();
  const notification: Notification = {
    id,
    teacherId: TEACHER_ID,
    type: 'system',
    title: 'Yangilanish',
    body: 'Yangi imkoniyatlar qoʻshildi',
    eventCount: 1,
    dueAt: null,
    read: false,
    createdAt: new Date().toISOString(),
    ...values,
    data: { notificationId: id, kind: 'broadcast', ...values.data },
  };
  notifications.push(notification);
  return notification;
}

export function registerHandlers() {
  notifications = [];
  apiServer.handle('get', '/notifications', ({ query }) => {
    const start = Number(query.get('cursor'));
    const end = start + Number(query.get('limit'));
    return {
      items: notifications.slice(start, end),
      nextCursor: end < notifications.length ? String(end) : null,
    };
  });
  apiServer.handle('get', '/notifications/unread-count', () => ({
    unreadCount: notifications.filter(({ read }) => !read).length,
  }));
  apiServer.handle('post', '/notifications/{id}/read', ({ path }) => {
    notifications = notifications.map(item =>
      item.id === path.id ? { ...item, read: true } : item,
    );
  });
  apiServer.handle('post', '/notifications/read-all', () => {
    notifications = notifications.map(item => ({ ...item, read: true }));
  });
}
