import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';
import { Rail } from './Rail';
import { TabButton, type TabItem } from './TabButton';

/** A bar at the bottom of a phone, and a rail at the left of a tablet. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const isWide = useIsWide();
  const tabs = state.routes.map((route, index): TabItem => {
    const options = descriptors[route.key]?.options;
    const isActive = state.index === index;
    return {
      title: options?.title ?? route.name,
      isActive,
      renderIcon: (props) => options?.tabBarIcon?.({ ...props, focused: isActive }),
      onPress: () => navigation.navigate(route.name, route.params),
    };
  });

  if (isWide) return <Rail tabs={tabs} />;
  return (
    <View
      role="navigation"
      className="border-t border-divider bg-card"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View role="tablist" className="flex-row">
        {tabs.map((tab) => (
          <TabButton key={tab.title} tab={tab} />
        ))}
      </View>
    </View>
  );
}
