import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from '@/shared/theme/useIsWide';

import { SheetContext } from './SheetContext';

/** Returns the height of the tab bar below the screen, or 0 when there is none. */
export function useTabBarHeight(): number {
  const height = useContext(BottomTabBarHeightContext) ?? 0;
  const isSheet = useContext(SheetContext);
  const isWide = useIsWide();
  return isSheet || isWide ? 0 : height;
}

/** Returns the bottom safe-area inset that a screen must add itself: 0 when the tab bar lies below it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useTabBarHeight() > 0 ? 0 : insets.bottom;
}
