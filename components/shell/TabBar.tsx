import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useCallback } from 'react';
import { View } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';
import type { TabDefinition } from '@/lib/navigation';
import { Rail } from './Rail';
import { TabButtons } from './TabButtons';

/** A bar at the bottom of a phone, and a rail at the left of a tablet. */
export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: readonly TabDefinition[] }): ReactElement {
  const isWide = useIsWide();
  const openTab = useCallback(
    (name: string) => navigation.navigate(name, undefined, { merge: true }),
    [navigation],
  );
  const buttonProps = { tabs, activeName: state.routes[state.index]?.name, onSelect: openTab };

  if (isWide) return <Rail {...buttonProps} />;
  return (
    <View
      role="navigation"
      className="border-t border-divider bg-card"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View role="tablist" className="flex-row">
        <TabButtons {...buttonProps} />
      </View>
    </View>
  );
}
