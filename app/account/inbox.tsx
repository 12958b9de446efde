import { StackActions } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationRow } from '@/components/inbox/NotificationRow';
import { IconButton } from '@/components/ui/button';
import { InlineError, Notice } from '@/components/ui/notice';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Notification } from '@/contract/routes/notifications';
import {
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
  useNotifications,
  useUnreadCount,
} from '@/hooks/queries/notifications';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToday } from '@/hooks/useNow';
import { describeError } from '@/lib/api/errors';
import { HOME_SCREENS, type ScreenProps } from '@/lib/navigation';
import { findNotificationTarget } from '@/lib/notification-target';

const HOME_SCREEN_NAMES: readonly string[] = Object.values(HOME_SCREENS);

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const today = useToday();
  const unreadCount = useUnreadCount({}).data?.unreadCount ?? 0;
  const markRead = useMarkNotificationRead();
  const markAllRead = useMarkAllNotificationsRead();
  const [inaccessibleItem, setInaccessibleItem] = useState<Notification | null>(null);

  function openNotification(notification: Notification): void {
    if (isOnline && notification.readAt === null) markRead.mutate({ id: notification.id });
    const target = findNotificationTarget(notification, navigation.getState().routeNames);
    if (!target) {
      setInaccessibleItem(notification);
      return;
    }
    const createAction = HOME_SCREEN_NAMES.includes(target.name) ? StackActions.popTo : StackActions.push;
    navigation.dispatch(createAction(target.name, target.params));
  }

  const actions = (
    <>
      <IconButton
        icon={CheckCheck}
        label={t('inbox.markAllRead')}
        isDisabled={!isOnline || unreadCount === 0 || markAllRead.isPending}
        onPress={() => markAllRead.mutate({})}
      />
      <IconButton
        icon={Settings}
        label={t('account.links.NotificationSettings')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </>
  );
  return (
    <Screen title={t('inbox.title')} actions={actions} isScrollable={false}>
      <PagedList
        query={useNotifications({})}
        header={markAllRead.error && <InlineError message={describeError(markAllRead.error)} />}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            today={today}
            onPress={() => openNotification(notification)}
          />
        )}
        empty={{ icon: Bell, title: t('inbox.empty'), description: t('inbox.emptyHint') }}
      />
      {inaccessibleItem && (
        <Sheet title={inaccessibleItem.title} onClose={() => setInaccessibleItem(null)}>
          <Text tone="secondary">{inaccessibleItem.body}</Text>
          <Notice tone="link" message={t('inbox.roleRemoved')} />
        </Sheet>
      )}
    </Screen>
  );
}
