import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';
import { HOME_PATHS } from './home-paths';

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
