import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsWide } from '@/hooks/useIsWide';
import type { CustomerTabParams, EmployeeTabParams, ManageTabParams } from '@/lib/navigation';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export interface TabDefinition {
  name: keyof (CustomerTabParams & EmployeeTabParams & ManageTabParams);
  icon: LucideIcon;
  component: ComponentType;
}

export function RoleTabs({ tabs }: { tabs: readonly TabDefinition[] }): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      {tabs.map(({ name, icon: TabIcon, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarIcon: ({ color, size }) => <TabIcon color={color} size={size} />,
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
