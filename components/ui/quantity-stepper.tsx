import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '@/contract/limits';
import { IconButton } from './button';
import { Text } from './text';

interface QuantityStepperProps {
  /** What is counted, for the accessible names of the buttons. */
  label: string;
  value: number;
  onChange(value: number): void;
  min?: number;
  max?: number;
}

export function QuantityStepper({
  label,
  value,
  onChange,
  min = 0,
  max = LIMITS.lineQuantity,
}: QuantityStepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-12 flex-row items-center justify-between rounded-xl border border-outline bg-page">
      <IconButton
        icon={Minus}
        label={t('shop.decrease', { name: label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
        className="bg-transparent"
      />
      <Text variant="strong" aria-live="polite" className="min-w-6 text-center">
        {value}
      </Text>
      <IconButton
        icon={Plus}
        label={t('shop.increase', { name: label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
        className="bg-transparent"
      />
    </View>
  );
}
