import type { Notification } from '@/contract/routes/notifications';
import type { Handlers } from '../handler';
import { filterRecords, getRecord, insertRecord, toPage } from '../records';
import type { Store } from '../store';

export function sendNotification(
  store: Store,
  notification: Pick<Notification, 'userId' | 'kind' | 'refId' | 'title'>,
): void {
  insertRecord(store.notifications, {
    ...notification,
    body: '',
    branchId: null,
    readAt: null,
    createdAt: store.timestamp,
  });
}

function listUnread(store: Store, userId: string): Notification[] {
  return filterRecords(store.notifications, { userId, readAt: null });
}

export const notificationHandlers: Handlers = {
  listNotifications: ({ store, scope, input }) =>
    toPage(filterRecords(store.notifications, { userId: scope.userId }).toReversed(), input),

  getUnreadCount: ({ store, scope }) => ({ unreadCount: listUnread(store, scope.userId).length }),

  markNotificationRead({ store, scope, input }) {
    const notification = getRecord(store.notifications, input.id, ({ userId }) => userId === scope.userId);
    notification.readAt ??= store.timestamp;
    return notification;
  },

  markAllNotificationsRead({ store, scope }) {
    for (const notification of listUnread(store, scope.userId)) notification.readAt = store.timestamp;
    return {};
  },
};
