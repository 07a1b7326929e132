import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './themes';
import { fontFamilies } from './typography';

const fonts = configureFonts({
  config: { fontFamily: fontFamilies.regular, fontWeight: '400', letterSpacing: 0 },
});

/** Maps the app's colours onto Paper, with flat card-coloured surfaces in place of tonal elevation. */
export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts,
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      tertiary: colors.primary,
      tertiaryContainer: colors.primaryContainer,
      onTertiaryContainer: colors.primary,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.track,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.danger,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: colors.card,
        level2: colors.card,
        level3: colors.card,
        level4: colors.card,
        level5: colors.card,
      },
    },
  };
}
