import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from '@/shared/theme/useIsWide';

/** Returns the bottom safe-area inset that a screen must add itself: zero when the tab bar lies below it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const isWide = useIsWide();
  return isInsideTabs && !isWide ? 0 : insets.bottom;
}
