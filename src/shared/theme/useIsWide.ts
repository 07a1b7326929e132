import { useWindowDimensions } from 'react-native';

import { sizes } from './tokens';

/** Reports whether the window is wide enough for the sidebar and for tables. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wideBreakpoint;
}
