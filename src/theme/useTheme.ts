import { StyleSheet, useColorScheme } from 'react-native';
import { COLORS } from './colors';
import type { Colors, ColorScheme } from './colors';

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return { scheme, colors: COLORS[scheme] };
}

/** Builds a style sheet once per colour scheme. Returns the hook that selects it. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const styles = {
    light: StyleSheet.create(createStyles(COLORS.light)),
    dark: StyleSheet.create(createStyles(COLORS.dark)),
  };
  return function useStyles() {
    return styles[useTheme().scheme];
  };
}
