import { Mukta_400Regular } from '@expo-google-fonts/mukta/400Regular';
import { Mukta_600SemiBold } from '@expo-google-fonts/mukta/600SemiBold';
import { Mukta_700Bold } from '@expo-google-fonts/mukta/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';

import { fontNames } from './typography';

const textFonts = {
  [fontNames.regular]: Mukta_400Regular,
  [fontNames.semibold]: Mukta_600SemiBold,
  [fontNames.bold]: Mukta_700Bold,
};

const fontSources = {
  ...Object.fromEntries(
    Object.entries(textFonts).map(([name, uri]) => [name, { uri, display: FontDisplay.SWAP }]),
  ),
  ...Ionicons.font,
};

/**
 * Loads the bundled fonts. Returns true once text can be rendered: at once in a browser, which swaps the fonts in
 * as they arrive, and on a phone when loading has succeeded or failed.
 */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(fontSources);
  return Platform.OS === 'web' || isLoaded || error !== null;
}
