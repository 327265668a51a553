import type { ThemedStyles } from '../styles/createThemedStyles';
import { useTheme } from './useTheme';

export function useStyles<Styles>(themedStyles: ThemedStyles<Styles>): Styles {
  return themedStyles[useTheme().colorScheme];
}
