import { StyleSheet, useColorScheme } from 'react-native';
import { themes } from '../constants/theme';

/** Returns `{ colours, isDark }` for the system colour scheme. */
export function useTheme() {
  return useColorScheme() === 'dark' ? themes.dark : themes.light;
}

/** Builds a style sheet per theme once, and returns a hook that selects the current one. */
export function createThemedStyles(createStyles) {
  const lightStyles = StyleSheet.create(createStyles(themes.light.colours));
  const darkStyles = StyleSheet.create(createStyles(themes.dark.colours));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
