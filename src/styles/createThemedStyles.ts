import { StyleSheet } from 'react-native';

import { darkTheme, lightTheme, type Theme } from './theme';

export type ThemedStyles<Styles> = Record<Theme['colorScheme'], Styles>;

/** Builds a style sheet for each theme. `useStyles` selects the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(
  createStyles: (
    theme: Theme,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): ThemedStyles<Styles> {
  return {
    light: StyleSheet.create(createStyles(lightTheme)),
    dark: StyleSheet.create(createStyles(darkTheme)),
  };
}
