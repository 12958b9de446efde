import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useDeskCounts } from '@/hooks/queries/desk';

interface ShortcutButtonProps {
  icon: LucideIcon;
  label: string;
  count?: number;
  onPress(): void;
}

function ShortcutButton({ icon, label, count = 0, onPress }: ShortcutButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={count > 0 ? `${label} (${count})` : label}
      onPress={() => onPress()}
      className="min-h-14 min-w-11 shrink grow items-center justify-center gap-0.5 py-1.5 active:opacity-70"
    >
      <View className="flex-row items-center gap-1">
        <Icon icon={icon} color={count > 0 ? 'warning' : 'link'} />
        {count > 0 && (
          <Text variant="label" tone="warning" maxFontSizeMultiplier={1.2}>
            {count}
          </Text>
        )}
      </View>
      <Text variant="small" tone="secondary" maxFontSizeMultiplier={1.2} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}

export function DeskShortcutsRow({ branchId }: { branchId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = useDeskCounts({ branchId }).data;
  return (
    <View className="flex-row rounded-2xl border border-outline bg-card px-1">
      <ShortcutButton
        icon={HandCoins}
        label={t('desk.unpaid')}
        count={counts?.unpaidVisitCount}
        onPress={() => navigation.navigate('UnpaidVisits', { branchId })}
      />
      <ShortcutButton
        icon={Package}
        label={t('desk.orders')}
        count={counts?.openOrderCount}
        onPress={() => navigation.navigate('OrderQueue')}
      />
      <ShortcutButton
        icon={CalendarClock}
        label={t('desk.rota')}
        onPress={() => navigation.navigate('Rota')}
      />
      <ShortcutButton
        icon={ReceiptText}
        label={t('till.receipts')}
        onPress={() => navigation.navigate('BranchReceipts', { branchId })}
      />
      <ShortcutButton
        icon={Calculator}
        label={t('till.close.title')}
        onPress={() => navigation.navigate('CashClose', { branchId })}
      />
    </View>
  );
}
