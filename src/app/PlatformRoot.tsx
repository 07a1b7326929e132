import { useEffect, type ReactNode } from 'react';
import { Appearance } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useAppSelector } from '@/store/hooks';
import { selectAppearance } from '@/store/settingsSlice';

export function PlatformRoot({ children }: { children: ReactNode }) {
  const appearance = useAppSelector(selectAppearance);
  // The keyboard, the share sheet and other system views follow this, not the app's theme.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}
