import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';

const HOME_PATHS = {
  CustomerTabs: {
    screens: { Home: 'home', Book: 'book', Shop: 'shop', Points: 'points', Profile: 'profile' },
  },
  EmployeeTabs: {
    path: 'work',
    screens: { News: 'news', Schedule: 'schedule', Leave: 'leave', Pay: 'pay', Profile: 'profile' },
  },
  ManageTabs: {
    path: 'manage',
    screens: {
      Dashboard: 'dashboard',
      Customers: 'customers',
      Staff: 'staff',
      Inventory: 'inventory',
      Finance: 'finance',
    },
  },
  InvestorHome: 'investor',
};

/** Deep links are `senlam://<path>` on a phone and `/app/<path>` on the web. */
export function createLinking(
  screens: readonly { name: string; path: string }[],
): LinkingOptions<ReactNavigation.RootParamList> {
  return {
    prefixes: [createURL('/')],
    config: {
      path: Platform.OS === 'web' ? 'app' : undefined,
      screens: { ...HOME_PATHS, ...Object.fromEntries(screens.map(({ name, path }) => [name, path])) },
    },
  };
}
