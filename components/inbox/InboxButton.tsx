import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { MAX_UNREAD_COUNT } from '@/contract/routes/notifications';
import { useUnreadCount } from '@/hooks/queries/notifications';

export function InboxButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount({}).data?.unreadCount ?? 0;
  const badgeText = unreadCount < MAX_UNREAD_COUNT ? String(unreadCount) : `${MAX_UNREAD_COUNT - 1}+`;
  return (
    <IconButton
      icon={Bell}
      label={unreadCount > 0 ? t('inbox.titleWithUnread', { badgeText }) : t('inbox.title')}
      onPress={() => navigation.navigate('Inbox')}
    >
      {unreadCount > 0 && (
        <View className="absolute -right-1 -top-1 h-5 min-w-5 items-center justify-center rounded-full bg-destructive px-1">
          <Text variant="small" tone="main" className="font-semibold" maxFontSizeMultiplier={1}>
            {badgeText}
          </Text>
        </View>
      )}
    </IconButton>
  );
}
