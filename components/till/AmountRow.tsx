import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text, type TextProps } from '@/components/ui/text';
import { formatVnd } from '@/contract/rules/money';

interface AmountRowProps extends Pick<TextProps, 'variant' | 'tone'> {
  label: string;
  amountVnd: number;
}

/** A compact line of a bill's arithmetic. */
export function AmountRow({ label, amountVnd, variant = 'strong', tone }: AmountRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-4">
      <Text tone="secondary" className="flex-1">
        {label}
      </Text>
      <Text variant={variant} tone={tone}>
        {formatVnd(amountVnd)}
      </Text>
    </View>
  );
}
