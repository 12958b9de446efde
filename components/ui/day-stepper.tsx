import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addDays } from '@/contract/rules/time';
import { IconButton } from './button';
import { DateInput } from './date-input';

export function DayStepper({ date, onChange }: { date: string; onChange(date: string): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon={ChevronLeft}
        label={t('dashboard.bookings.previousDay')}
        onPress={() => onChange(addDays(date, -1))}
      />
      <View className="flex-1">
        <DateInput label={t('dashboard.bookings.date')} value={date} onChange={onChange} />
      </View>
      <IconButton
        icon={ChevronRight}
        label={t('dashboard.bookings.nextDay')}
        onPress={() => onChange(addDays(date, 1))}
      />
    </View>
  );
}
