import { createMutationHook } from '@/lib/query/mutation-hook';
import { createPagedHook, createQueryHook } from '@/lib/query/query-hooks';

export const useNotifications = createPagedHook('listNotifications', {
  topics: ['notifications'],
  isSavedOffline: true,
});
export const useUnreadCount = createQueryHook('getUnreadCount', {
  topics: ['notifications'],
  isSavedOffline: true,
});
export const useMarkNotificationRead = createMutationHook('markNotificationRead', ['notifications']);
export const useMarkAllNotificationsRead = createMutationHook('markAllNotificationsRead', ['notifications']);

export const useNotificationSettings = createQueryHook('getNotificationSettings', { topics: ['profile'] });
export const useUpdateNotificationSettings = createMutationHook('updateNotificationSettings', ['profile']);
export const useRequestEmailCode = createMutationHook('requestEmailCode', []);
export const useConfirmEmail = createMutationHook('confirmEmail', ['profile']);
export const useRemoveEmail = createMutationHook('removeEmail', ['profile']);
