import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { useAppFonts } from '@/shared/theme/useAppFonts';
import { useTheme } from '@/shared/theme/useTheme';

import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';

export function App() {
  const { isDark } = useTheme();
  const areFontsReady = useAppFonts();

  useEffect(() => {
    if (areFontsReady) hideSplashScreen();
  }, [areFontsReady]);

  if (!areFontsReady) return null;
  return (
    <ErrorBoundary>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <RootNavigator />
    </ErrorBoundary>
  );
}
