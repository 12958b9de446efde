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
  Inbox: { component: InboxScreen, path: 'inbox', access: ACCESS.signedIn },
  NotificationSettings: {
    component: NotificationSettingsScreen,
    path: 'account/notifications',
    access: ACCESS.signedIn,
  },
  EmailAddress: { component: EmailAddressScreen, path: 'account/email', access: ACCESS.signedIn },
};
