import {
  getFocusedRouteNameFromRoute,
  StackActions,
  useNavigation,
  useNavigationState,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { TabDefinition } from '@/lib/navigation';
import { Rail } from './Rail';

/** Below this width the front desk needs the rail's room for its board and its bill. */
const RAIL_MIN_WINDOW_WIDTH = 1100;

interface HomeTabs {
  /** The stack screen that holds `tabs`. */
  homeName: string;
  tabs: readonly TabDefinition[];
}

function HomeRail({ homeName, tabs }: HomeTabs): ReactElement {
  const navigation = useNavigation();
  const activeTabName = useNavigationState(({ routes }) => {
    const homeRoute = routes.findLast(({ name }) => name === homeName);
    return homeRoute && (getFocusedRouteNameFromRoute(homeRoute) ?? tabs[0]?.name);
  });
  return (
    <Rail
      tabs={tabs}
      activeName={activeTabName}
      onSelect={(name) => navigation.dispatch(StackActions.popTo(homeName, { screen: name }))}
    />
  );
}

/** Keeps the rail of a wide tablet beside a screen that covers the tabs. */
export function PushedScreenLayout({
  children,
  ...homeTabs
}: HomeTabs & { children: ReactNode }): ReactElement {
  const hasRail = useWindowDimensions().width >= RAIL_MIN_WINDOW_WIDTH && homeTabs.tabs.length > 0;
  return (
    <View className="flex-1 flex-row">
      {hasRail && <HomeRail {...homeTabs} />}
      <View className="flex-1">{children}</View>
    </View>
  );
}
