import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { LotusLogo } from '@/components/ui/lotus-logo';
import { Text } from '@/components/ui/text';
import { COLORS } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { cn } from '@/lib/cn';

const BAR_TONES = { active: 'link', inactive: 'muted' } as const;
const RAIL_TONES = { active: 'main', inactive: 'secondary' } as const;

/** A bar at the bottom of a phone, and a rail at the left of a tablet. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const isRail = useIsWide();
  const tones = isRail ? RAIL_TONES : BAR_TONES;

  const tabs = state.routes.map((route, index) => {
    const options = descriptors[route.key]?.options;
    const isActive = state.index === index;
    const tone = isActive ? tones.active : tones.inactive;
    return (
      <Pressable
        key={route.key}
        role="tab"
        aria-selected={isActive}
        onPress={() => navigation.navigate(route.name, route.params)}
        className={cn(
          'items-center active:opacity-70',
          isRail ? 'min-h-11 flex-row gap-3 rounded-xl px-3' : 'min-h-[60px] flex-1 justify-center gap-0.5',
          isRail && isActive && 'bg-primary',
        )}
      >
        {options?.tabBarIcon?.({ focused: isActive, color: COLORS[tone], size: 22 })}
        <Text
          variant={isRail ? 'body' : 'small'}
          tone={tone}
          maxFontSizeMultiplier={1.1}
          className={cn(isActive && 'font-semibold')}
        >
          {options?.title}
        </Text>
      </Pressable>
    );
  });

  if (!isRail) {
    return (
      <View
        role="tablist"
        className="flex-row border-t border-divider bg-card"
        style={{ paddingBottom: insets.bottom }}
      >
        {tabs}
      </View>
    );
  }
  return (
    <View
      className="w-52 border-r border-divider bg-card px-3"
      style={{ paddingTop: insets.top, marginLeft: insets.left }}
    >
      <View className="min-h-[72px] flex-row items-center gap-2 px-2">
        <LotusLogo width={38} />
        <Text variant="section">{t('common.appName')}</Text>
      </View>
      <View role="tablist" className="gap-1">
        {tabs}
      </View>
    </View>
  );
}
