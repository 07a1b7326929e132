import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './themes';
import { fontFamilies, typography } from './typography';

const baseFont = { fontFamily: fontFamilies.regular, fontWeight: '400', letterSpacing: 0 } as const;

const fonts = {
  ...configureFonts({ config: baseFont }),
  // The calendar sets its days in bodySmall and its month in titleSmall.
  bodySmall: { ...baseFont, ...typography.body },
  titleSmall: { ...baseFont, ...typography.heading },
};

/** Maps the app's colours onto Paper, with flat card-coloured surfaces in place of tonal elevation. */
export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  return {
    // Importing MD3DarkTheme would bundle all of Paper, because its Babel plugin has no mapping for that name.
    ...DefaultTheme,
    dark: isDark,
    fonts,
    colors: {
      ...DefaultTheme.colors,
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
      onSurfaceVariant: colors.text,
      outline: colors.outline,
      outlineVariant: colors.divider,
      onSurfaceDisabled: colors.outline,
      surfaceDisabled: colors.track,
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
