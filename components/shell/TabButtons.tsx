import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Text } from '@/components/ui/text';
import { COLORS } from '@/constants/theme';
import { cn } from '@/lib/cn';
import type { TabDefinition } from '@/lib/navigation';

const BAR_TONES = { active: 'link', inactive: 'muted' } as const;
const RAIL_TONES = { active: 'main', inactive: 'secondary' } as const;

export interface TabButtonsProps {
  tabs: readonly TabDefinition[];
  activeName: string | undefined;
  isInRail?: boolean;
  onSelect(name: string): void;
}

interface TabButtonProps extends Pick<TabButtonsProps, 'isInRail' | 'onSelect'> {
  tab: TabDefinition;
  isActive: boolean;
}

// A tab switch renders only the two buttons that change.
const TabButton = memo(function TabButton({
  tab,
  isActive,
  isInRail,
  onSelect,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const tones = isInRail ? RAIL_TONES : BAR_TONES;
  const tone = isActive ? tones.active : tones.inactive;
  return (
    <Pressable
      role="tab"
      aria-selected={isActive}
      onPress={() => onSelect(tab.name)}
      className={cn(
        'items-center active:opacity-70',
        isInRail ? 'min-h-11 flex-row gap-3 rounded-xl px-3' : 'min-h-[60px] flex-1 justify-center gap-0.5',
        isInRail && isActive && 'bg-primary',
      )}
    >
      <tab.icon color={COLORS[tone]} size={22} />
      <Text
        variant={isInRail ? 'body' : 'small'}
        tone={tone}
        maxFontSizeMultiplier={1.1}
        className={cn(isActive && 'font-semibold')}
      >
        {t(`common.tabs.${tab.name}`)}
      </Text>
    </Pressable>
  );
});

export function TabButtons({ tabs, activeName, ...buttonProps }: TabButtonsProps): ReactNode {
  return tabs.map((tab) => (
    <TabButton key={tab.name} tab={tab} isActive={tab.name === activeName} {...buttonProps} />
  ));
}
