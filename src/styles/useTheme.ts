import {
  StyleSheet,
  useColorScheme,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { darkTheme, lightTheme, type Theme } from './theme';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle>,
>(createStyles: (theme: Theme) => Styles): () => Readonly<Styles> {
  const lightStyles = StyleSheet.create(createStyles(lightTheme));
  const darkStyles = StyleSheet.create(createStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
