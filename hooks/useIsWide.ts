import { useWindowDimensions } from 'react-native';

const TABLET_MIN_WIDTH = 900;

/** The one breakpoint: from here staff screens show a rail, tables, and a list beside its detail. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= TABLET_MIN_WIDTH;
}
