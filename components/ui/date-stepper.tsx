import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { addDays } from '@/contract/rules/time';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToday } from '@/hooks/useNow';
import { formatShortDate } from '@/lib/format';
import { IconButton } from './button';
import { DateSheet } from './date-input';
import { Text } from './text';

interface DateStepperProps {
  date: string;
  onChange(date: string): void;
  maxDate?: string;
}

/** Steps a day at a time. Its title opens a calendar. */
export function DateStepper({ date, onChange, maxDate }: DateStepperProps): ReactElement {
  const { t } = useTranslation();
  const calendar = useDisclosure();
  const isToday = date === useToday();
  return (
    <View className="min-h-12 flex-row items-center rounded-xl border border-input">
      <IconButton
        icon={ChevronLeft}
        label={t('desk.previousDay')}
        onPress={() => onChange(addDays(date, -1))}
        className="bg-transparent"
      />
      <Pressable
        role="button"
        onPress={calendar.open}
        className="min-h-11 min-w-40 shrink grow items-center justify-center active:opacity-70"
      >
        <Text variant="strong">
          {isToday ? `${t('common.today')}, ${formatShortDate(date)}` : formatShortDate(date)}
        </Text>
      </Pressable>
      <IconButton
        icon={ChevronRight}
        label={t('desk.nextDay')}
        isDisabled={maxDate !== undefined && date >= maxDate}
        onPress={() => onChange(addDays(date, 1))}
        className="bg-transparent"
      />
      {calendar.isOpen && (
        <DateSheet
          label={t('booking.chooseDate')}
          value={date}
          maxDate={maxDate}
          onChange={onChange}
          onClose={calendar.close}
        />
      )}
    </View>
  );
}
