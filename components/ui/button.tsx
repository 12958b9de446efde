import { cva, type VariantProps } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { COLORS } from '@/constants/theme';
import { cn } from '@/lib/cn';
import { Icon } from './icon';
import { Text } from './text';

const buttonVariants = cva(
  'min-h-12 flex-row items-center justify-center gap-2 rounded-xl px-3 py-2 active:opacity-70',
  {
    variants: {
      variant: {
        primary: 'bg-primary',
        destructive: 'bg-destructive',
        success: 'bg-success',
        outline: 'border border-input',
        danger: 'border border-input',
        link: 'min-h-11 min-w-11 gap-1.5 px-0',
      },
    },
  },
);

type ButtonVariant = NonNullable<VariantProps<typeof buttonVariants>['variant']>;

const LABEL_COLORS: Partial<Record<ButtonVariant, 'negative' | 'link'>> = {
  danger: 'negative',
  link: 'link',
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

/** For navigation and local actions. A button that writes to the server is a `WriteButton`. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isLoading,
  className,
}: ButtonProps): ReactElement {
  const color = LABEL_COLORS[variant] ?? 'main';
  return (
    <Pressable
      role="button"
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={cn(buttonVariants({ variant }), isDisabled && 'opacity-50', className)}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={COLORS[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} size={18} />
      )}
      <Text variant="strong" tone={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  isDisabled?: boolean;
  className?: string;
  /** Drawn over the icon, such as a badge. */
  children?: ReactNode;
}

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled,
  className,
  children,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={cn(
        'h-11 w-11 items-center justify-center rounded-xl bg-card active:opacity-70',
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <Icon icon={icon} />
      {children}
    </Pressable>
  );
}
