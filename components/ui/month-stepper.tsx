import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shiftMonth } from '@/contract/rules/time';
import { formatMonthOfYear } from '@/lib/format-period';
import { Button, IconButton } from './button';
import { Text } from './text';

interface MonthStepperProps {
  month: string;
  onChange(month: string): void;
  minMonth?: string;
  maxMonth?: string;
  onTitlePress?(): void;
}

export function MonthStepper({
  month,
  onChange,
  minMonth,
  maxMonth,
  onTitlePress,
}: MonthStepperProps): ReactElement {
  const { t } = useTranslation();
  const title = formatMonthOfYear(month);
  return (
    <View className="flex-row items-center justify-between gap-2">
      <IconButton
        icon={ChevronLeft}
        label={t('common.previousMonth')}
        isDisabled={minMonth !== undefined && month <= minMonth}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      {onTitlePress ? (
        <Button variant="link" label={title} onPress={onTitlePress} />
      ) : (
        <Text variant="strong">{title}</Text>
      )}
      <IconButton
        icon={ChevronRight}
        label={t('common.nextMonth')}
        isDisabled={maxMonth !== undefined && month >= maxMonth}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </View>
  );
}
