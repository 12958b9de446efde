import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip } from './chip';
import type { SelectOption } from './select';

interface FilterChipsProps<Value> {
  options: readonly SelectOption<Value>[];
  /** Undefined selects the leading "All" chip. */
  value: Value | undefined;
  onChange(value: NoInfer<Value> | undefined): void;
}

/** A row of chips that scrolls to the edges of the screen. */
export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
    >
      <Chip label={t('common.all')} isSelected={value === undefined} onPress={() => onChange(undefined)} />
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}
