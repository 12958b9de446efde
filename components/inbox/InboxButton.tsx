import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/button';
import { CountBadge } from '@/components/ui/count-badge';
import { LIMITS } from '@/contract/limits';
import { useUnreadCount } from '@/hooks/queries/notifications';

export function InboxButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount({}).data?.unreadCount ?? 0;
  const badgeText = unreadCount < LIMITS.unreadCount ? String(unreadCount) : `${LIMITS.unreadCount - 1}+`;
  return (
    <IconButton
      icon={Bell}
      label={unreadCount > 0 ? t('inbox.titleWithUnread', { badgeText }) : t('inbox.title')}
      onPress={() => navigation.navigate('Inbox')}
    >
      {unreadCount > 0 && <CountBadge text={badgeText} className="bg-destructive" />}
    </IconButton>
  );
}
