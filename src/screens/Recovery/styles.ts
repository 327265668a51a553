import { createThemedStyles } from '../../styles/createThemedStyles';
import { SCREEN_MARGIN, spacing } from '../../styles/tokens';

export const themedStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: { paddingLeft: SCREEN_MARGIN, paddingRight: spacing.md },
}));
