import type { LucideIcon } from 'lucide-react-native';
import { Children, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';

interface KpiCardProps {
  label: string;
  value: string;
  /** A line under the value, such as its unit or its change. */
  caption?: ReactNode;
  icon: LucideIcon;
  /** The colour of the icon. */
  tone?: Tone;
  /** Opens the records behind the figure. */
  onPress?(): void;
}

export function KpiCard({ label, value, caption, icon, tone = 'link', onPress }: KpiCardProps): ReactElement {
  const card = (
    <Card className="grow gap-1 p-3.5">
      <View className="flex-row items-start justify-between gap-1">
        <Text variant="caption" className="shrink">
          {label}
        </Text>
        <Icon icon={icon} color={tone} size={18} />
      </View>
      <Text variant="title">{value}</Text>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </Card>
  );
  if (!onPress) return card;
  return (
    <Pressable role="button" onPress={() => onPress()} className="grow active:opacity-70">
      {card}
    </Pressable>
  );
}

/** Lays out `KpiCard`s two to a row on a phone, and in one row on a tablet. */
export function KpiGrid({ children }: { children: ReactNode }): ReactElement {
  const isWide = useIsWide();
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(Children.toArray(children), (card) => (
        <View className={isWide ? 'flex-1' : 'grow basis-2/5'}>{card}</View>
      ))}
    </View>
  );
}
