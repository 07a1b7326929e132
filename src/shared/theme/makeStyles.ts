import { StyleSheet } from 'react-native';

import { darkTheme, lightTheme, type Theme } from './themes';
import { useTheme } from './useTheme';

/** Returns a hook that selects the style sheet of the current theme. Both sheets are created once. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightTheme));
  const darkStyles = StyleSheet.create(createStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
