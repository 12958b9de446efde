import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { cn } from '@/lib/cn';
import { Text } from './text';
import { SELECTED_SURFACE } from './tone';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  /** `checkbox` when several chips can be selected together. */
  role?: 'radio' | 'checkbox';
  className?: string;
}

export function Chip({ label, isSelected, onPress, role = 'radio', className }: ChipProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={cn(
        'min-h-11 min-w-11 items-center justify-center rounded-lg border border-outline bg-page px-3 active:opacity-70',
        isSelected && SELECTED_SURFACE,
        className,
      )}
    >
      <Text variant="label" tone={isSelected ? 'link' : 'main'}>
        {label}
      </Text>
    </Pressable>
  );
}
