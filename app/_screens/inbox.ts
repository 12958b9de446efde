import { ACCESS } from '@/contract/access';
import type { ScreenTable } from '@/lib/navigation';
import { EmailAddressScreen } from '../account/email-address';
import { InboxScreen } from '../account/inbox';
import { NotificationSettingsScreen } from '../account/notification-settings';

export interface InboxParams {
  Inbox: undefined;
  NotificationSettings: undefined;
  EmailAddress: undefined;
}

export const inboxScreens: ScreenTable<InboxParams> = {
  Inbox: { getComponent: () => InboxScreen, path: 'inbox', access: ACCESS.signedIn },
  NotificationSettings: {
    getComponent: () => NotificationSettingsScreen,
    path: 'account/notifications',
    access: ACCESS.signedIn,
  },
  EmailAddress: { getComponent: () => EmailAddressScreen, path: 'account/email', access: ACCESS.signedIn },
};
