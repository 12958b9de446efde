import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

const SHORTCUTS = [
  { screen: 'Rota', icon: CalendarClock, labelKey: 'rota.title' },
  { screen: 'Closures', icon: DoorClosed, labelKey: 'rota.closures.title' },
  { screen: 'Holidays', icon: PartyPopper, labelKey: 'leave.holidays.shortTitle' },
] as const;

export function StaffShortcutsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-2">
      {SHORTCUTS.map(({ screen, icon, labelKey }) => (
        <Pressable
          key={screen}
          role="button"
          onPress={() => navigation.navigate(screen)}
          className="flex-1 items-center gap-1 rounded-2xl border border-outline bg-card px-1 py-3 active:opacity-70"
        >
          <Icon icon={icon} color="link" />
          <Text variant="caption" tone="main" className="text-center">
            {t(labelKey)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
