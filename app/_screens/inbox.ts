import type { ScreenTable } from '@/lib/navigation';

export interface InboxParams {
  Inbox: undefined;
  NotificationSettings: undefined;
}

export const inboxScreens: ScreenTable<InboxParams> = {};
