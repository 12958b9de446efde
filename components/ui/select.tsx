import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { matchesSearch } from '@/contract/rules/text';
import { useDisclosure } from '@/hooks/useDisclosure';
import { cn } from '@/lib/cn';
import { Icon } from './icon';
import { INPUT_FRAME, SearchInput } from './input';
import { Sheet } from './sheet';
import { Text } from './text';
import { SELECTED_SURFACE } from './tone';

const SEARCHABLE_OPTION_COUNT = 10;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionCardProps {
  label: string;
  description?: string;
  isSelected: boolean;
  role?: 'radio' | 'checkbox';
  onPress(): void;
}

/** A choice that turns blue when selected. */
export function OptionCard({
  label,
  description,
  isSelected,
  role = 'radio',
  onPress,
}: OptionCardProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={cn(
        'min-h-12 flex-row items-center gap-3 rounded-xl border border-outline bg-page px-4 py-3 active:opacity-70',
        isSelected && SELECTED_SURFACE,
      )}
    >
      <View className="flex-1">
        <Text variant="strong" tone={isSelected ? 'link' : 'main'}>
          {label}
        </Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
      {isSelected && <Icon icon={Check} color="link" />}
    </Pressable>
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length > SEARCHABLE_OPTION_COUNT;
  const matches = options.filter((option) =>
    matchesSearch(`${option.label} ${option.description ?? ''}`, searchText),
  );

  function selectOption(option: SelectOption<Value>): void {
    onClose();
    onChange(option.value);
  }
  return (
    <Sheet title={label} isTall={isSearchable} onClose={onClose}>
      {isSearchable && (
        <SearchInput label={t('common.search')} value={searchText} onChangeText={setSearchText} />
      )}
      {matches.map((option) => (
        <OptionCard
          key={String(option.value)}
          label={option.label}
          description={option.description}
          isSelected={option.value === value}
          onPress={() => selectOption(option)}
        />
      ))}
      {matches.length === 0 && <Text variant="caption">{t('common.noMatches')}</Text>}
    </Sheet>
  );
}

interface PickerButtonProps {
  label: string;
  /** What is chosen; undefined shows "Choose". */
  text: string | undefined;
  icon?: LucideIcon;
  isInvalid?: boolean;
  onPress(): void;
}

/** Looks like an input and opens a sheet. */
export function PickerButton({ label, text, icon, isInvalid, onPress }: PickerButtonProps): ReactElement {
  const { t } = useTranslation();
  const shownText = text ?? t('common.choose');
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${shownText}`}
      onPress={() => onPress()}
      className={cn(INPUT_FRAME, 'py-2 active:opacity-70', isInvalid && 'border-negative')}
    >
      {icon && <Icon icon={icon} color="muted" size={18} />}
      <Text tone={text ? 'main' : 'muted'} className="flex-1">
        {shownText}
      </Text>
      <Icon icon={ChevronDown} color="muted" size={18} />
    </Pressable>
  );
}

export function Select<Value>({
  icon,
  isInvalid,
  ...choice
}: ChoiceProps<Value> & Pick<PickerButtonProps, 'icon' | 'isInvalid'>): ReactElement {
  const sheet = useDisclosure();
  const text = choice.options.find((option) => option.value === choice.value)?.label;
  return (
    <>
      <PickerButton label={choice.label} text={text} icon={icon} isInvalid={isInvalid} onPress={sheet.open} />
      {sheet.isOpen && <OptionSheet {...choice} onClose={sheet.close} />}
    </>
  );
}
