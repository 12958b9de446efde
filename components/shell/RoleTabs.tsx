import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';
import { cn } from '@/lib/cn';
import type { TabDefinition } from '@/lib/navigation';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

/** A browser would otherwise keep inactive tabs painted and reachable by keyboard. They keep their layout. */
function TabScene({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  // A tab that mounts in the background is laid out there too, before it is hidden.
  const [hasLayout, setHasLayout] = useState(false);
  return (
    <View
      onLayout={() => setHasLayout(true)}
      className={cn(
        'flex-1 web:[contain:strict]',
        hasLayout && !isFocused && 'web:[content-visibility:hidden]',
      )}
    >
      {children}
    </View>
  );
}

export function RoleTabs({ tabs }: { tabs: readonly TabDefinition[] }): ReactElement {
  const isWide = useIsWide();
  // The first tab renders alone. The others follow in the background, so that a first visit mounts nothing.
  const isLazy = useDeferredValue(false, true);
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false, lazy: isLazy, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      {tabs.map(({ name, getComponent }) => (
        <Tabs.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tabs.Navigator>
  );
}
