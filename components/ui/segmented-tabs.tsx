import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { cn } from '@/lib/cn';
import { Text } from './text';

interface SegmentedTabsProps<Value> {
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedTabs<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactElement {
  return (
    <View className="overflow-hidden rounded-xl border border-outline bg-card">
      <ScrollView
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow p-0.5"
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              className={cn(
                'min-h-11 grow items-center justify-center rounded-[10px] px-2.5 active:opacity-70',
                isSelected && 'bg-primary',
              )}
            >
              <Text variant="label" tone={isSelected ? 'main' : 'secondary'}>
                {option.count ? `${option.label} (${option.count})` : option.label}
              </Text>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}
