import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { type ComponentType, type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { useIsWide } from '@/hooks/useIsWide';
import type { CustomerTabParams, EmployeeTabParams, ManageTabParams } from '@/lib/navigation';
import { TabBar } from './TabBar';

// Already on for phones. Without it a browser keeps inactive tabs painted and reachable by keyboard.
if (Platform.OS === 'web') enableScreens();

const Tabs = createBottomTabNavigator();

export interface TabDefinition {
  name: keyof (CustomerTabParams & EmployeeTabParams & ManageTabParams);
  icon: LucideIcon;
  getComponent(): ComponentType;
}

export function RoleTabs({ tabs }: { tabs: readonly TabDefinition[] }): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  // The first tab renders alone. The others follow in the background, so that a first visit mounts nothing.
  const isLazy = useDeferredValue(false, true);
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, lazy: isLazy, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      {tabs.map(({ name, icon: TabIcon, getComponent }) => (
        <Tabs.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarIcon: ({ color, size }) => <TabIcon color={color} size={size} />,
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
