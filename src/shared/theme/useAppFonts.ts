import { Mukta_400Regular } from '@expo-google-fonts/mukta/400Regular';
import { Mukta_600SemiBold } from '@expo-google-fonts/mukta/600SemiBold';
import { Mukta_700Bold } from '@expo-google-fonts/mukta/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { fontFamilies } from './typography';

/** Loads the bundled fonts. Returns true once text can be rendered, in the system font if loading failed. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.regular]: Mukta_400Regular,
    [fontFamilies.semibold]: Mukta_600SemiBold,
    [fontFamilies.bold]: Mukta_700Bold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
