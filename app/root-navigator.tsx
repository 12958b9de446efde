import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PortalHost } from '@rn-primitives/portal';
import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InboxSync } from '@/components/inbox/InboxSync';
import { PushedScreenLayout } from '@/components/shell/PushedScreenLayout';
import { COLORS } from '@/constants/theme';
import { type Grant, isAdmitted, type Role } from '@/contract/access';
import { HOME_SCREENS, listHomeRoles, type TabDefinition } from '@/lib/navigation';
import { useSessionStore } from '@/stores/useSessionStore';
import { stackScreens } from './_screens';
import { CUSTOMER_TABS, CustomerTabs } from './customer/_layout';
import { EMPLOYEE_TABS, EmployeeTabs } from './employee/_layout';
import { InvestorScreen } from './investor/summary';
import { createLinking } from './linking';
import { MANAGE_TABS, ManageTabs } from './manage/_layout';

const Stack = createNativeStackNavigator();

const THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: COLORS.link,
    background: COLORS.page,
    card: COLORS.card,
    border: COLORS.divider,
  },
};

const HOMES: Record<Role, { component: ComponentType; tabs: readonly TabDefinition[] }> = {
  customer: { component: CustomerTabs, tabs: CUSTOMER_TABS },
  employee: { component: EmployeeTabs, tabs: EMPLOYEE_TABS },
  partner: { component: ManageTabs, tabs: MANAGE_TABS },
  admin: { component: ManageTabs, tabs: MANAGE_TABS },
  investor: { component: InvestorScreen, tabs: [] },
};

// The link that launched the app is followed once: not again after a sign-out or a crash.
const launchLink = { isFollowed: false };

/** One stack: each of the user's roles has its own navigator in it, under the screens that they may open. */
export function RootNavigator({ grants }: { grants: Grant[] }): ReactElement {
  const { t } = useTranslation();
  const { activeRole, setActiveRole } = useSessionStore();
  const roles = listHomeRoles(grants);
  const homeRole = roles.includes(activeRole) ? activeRole : (roles[0] ?? 'customer');
  const [initialState] = useState(() =>
    launchLink.isFollowed ? { routes: [{ name: HOME_SCREENS[homeRole] }] } : undefined,
  );
  const screens = stackScreens.filter((screen) => isAdmitted(grants, screen.access));

  useEffect(() => {
    launchLink.isFollowed = true;
    if (homeRole !== activeRole) setActiveRole(homeRole);
  }, [homeRole, activeRole, setActiveRole]);

  return (
    <NavigationContainer
      theme={THEME}
      linking={createLinking(screens)}
      initialState={initialState}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <BottomSheetModalProvider>
        <Stack.Navigator initialRouteName={HOME_SCREENS[homeRole]} screenOptions={{ headerShown: false }}>
          {roles.map((role) => (
            <Stack.Screen
              key={role}
              name={HOME_SCREENS[role]}
              component={HOMES[role].component}
              listeners={{ focus: () => setActiveRole(role) }}
            />
          ))}
          <Stack.Group
            screenLayout={({ children }) => (
              <PushedScreenLayout homeName={HOME_SCREENS[homeRole]} tabs={HOMES[homeRole].tabs}>
                {children}
              </PushedScreenLayout>
            )}
          >
            {screens.map(({ name, getComponent }) => (
              <Stack.Screen key={name} name={name} getComponent={getComponent} />
            ))}
          </Stack.Group>
        </Stack.Navigator>
        <InboxSync />
      </BottomSheetModalProvider>
      <PortalHost />
    </NavigationContainer>
  );
}
