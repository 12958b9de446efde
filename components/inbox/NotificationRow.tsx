import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Gem from 'lucide-react-native/icons/gem';
import Layers from 'lucide-react-native/icons/layers';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Repeat from 'lucide-react-native/icons/repeat';
import Tag from 'lucide-react-native/icons/tag';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IconBadge } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { UnreadDot } from '@/components/ui/unread-dot';
import type { Tone } from '@/constants/theme';
import type { Notification, NotificationKind } from '@/contract/routes/notifications';
import { formatDateTime, toLocalDate, toLocalTime } from '@/contract/rules/time';

const KIND_BADGES: Record<NotificationKind, { icon: LucideIcon; tone: Tone }> = {
  appointment: { icon: CalendarDays, tone: 'link' },
  reminder: { icon: AlarmClock, tone: 'link' },
  handover: { icon: Repeat, tone: 'progress' },
  waitlist: { icon: Clock, tone: 'positive' },
  course: { icon: Layers, tone: 'link' },
  points: { icon: Gem, tone: 'warning' },
  promotion: { icon: Tag, tone: 'progress' },
  order: { icon: Package, tone: 'link' },
  bill: { icon: ReceiptText, tone: 'positive' },
  news: { icon: Newspaper, tone: 'link' },
  leave: { icon: TreePalm, tone: 'link' },
  leave_approval: { icon: TreePalm, tone: 'warning' },
  payslip: { icon: Wallet, tone: 'positive' },
  stock: { icon: TriangleAlert, tone: 'negative' },
  statement: { icon: FileText, tone: 'link' },
};

interface NotificationRowProps {
  notification: Notification;
  today: string;
  onPress(): void;
}

export function NotificationRow({ notification, today, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const { kind, title, body, readAt, createdAt } = notification;
  const { icon, tone } = KIND_BADGES[kind];
  const isUnread = readAt === null;
  return (
    <Pressable role="button" onPress={() => onPress()} className="flex-row gap-3 py-3 active:opacity-70">
      <IconBadge icon={icon} tone={isUnread ? tone : 'muted'} />
      <View className="flex-1 gap-0.5">
        <Text variant={isUnread ? 'strong' : 'body'} tone={isUnread ? 'main' : 'secondary'}>
          {title}
        </Text>
        <Text variant="caption" tone={isUnread ? 'secondary' : 'muted'}>
          {body}
        </Text>
        <Text variant="small">
          {toLocalDate(createdAt) === today
            ? t('inbox.todayAt', { time: toLocalTime(createdAt) })
            : formatDateTime(createdAt)}
        </Text>
      </View>
      <View className="w-2.5 pt-2">{isUnread && <UnreadDot />}</View>
    </Pressable>
  );
}
