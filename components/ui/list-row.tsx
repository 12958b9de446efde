import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { cn } from '@/lib/cn';
import { Icon, IconBadge } from './icon';
import { Text, type TextProps } from './text';

const ROW_LAYOUT = 'min-h-14 flex-row items-center gap-3 py-3';

interface ListRowProps {
  title: string;
  subtitle?: ReactNode;
  icon?: LucideIcon;
  /** Takes the place of `icon`, such as an avatar. */
  leading?: ReactNode;
  /** A chevron by default when the row can be pressed. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({ title, subtitle, icon, leading, trailing, onPress }: ListRowProps): ReactElement {
  const content = (
    <>
      {leading ?? (icon && <IconBadge icon={icon} />)}
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {trailing ?? (onPress && <Icon icon={ChevronRight} color="muted" size={18} />)}
    </>
  );
  if (!onPress) return <View className={ROW_LAYOUT}>{content}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={cn(ROW_LAYOUT, 'active:opacity-70')}>
      {content}
    </Pressable>
  );
}

/** A label with its value at the right, as on a bill or a payslip. */
export function ValueRow({
  label,
  value,
  tone,
}: {
  label: string;
  value: string;
  tone?: TextProps['tone'];
}): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4 py-3">
      <Text tone="secondary" className="shrink">
        {label}
      </Text>
      <Text variant="strong" tone={tone} className="shrink grow text-right">
        {value}
      </Text>
    </View>
  );
}
