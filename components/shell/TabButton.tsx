import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Text } from '@/components/ui/text';
import { COLORS } from '@/constants/theme';
import { cn } from '@/lib/cn';

const BAR_TONES = { active: 'link', inactive: 'muted' } as const;
const RAIL_TONES = { active: 'main', inactive: 'secondary' } as const;

export interface TabItem {
  title: string;
  isActive: boolean;
  renderIcon(props: { color: string; size: number }): ReactNode;
  onPress(): void;
}

export function TabButton({ tab, isInRail }: { tab: TabItem; isInRail?: boolean }): ReactElement {
  const { title, isActive } = tab;
  const tones = isInRail ? RAIL_TONES : BAR_TONES;
  const tone = isActive ? tones.active : tones.inactive;
  return (
    <Pressable
      role="tab"
      aria-selected={isActive}
      onPress={tab.onPress}
      className={cn(
        'items-center active:opacity-70',
        isInRail ? 'min-h-11 flex-row gap-3 rounded-xl px-3' : 'min-h-[60px] flex-1 justify-center gap-0.5',
        isInRail && isActive && 'bg-primary',
      )}
    >
      {tab.renderIcon({ color: COLORS[tone], size: 22 })}
      <Text
        variant={isInRail ? 'body' : 'small'}
        tone={tone}
        maxFontSizeMultiplier={1.1}
        className={cn(isActive && 'font-semibold')}
      >
        {title}
      </Text>
    </Pressable>
  );
}
