import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/tokens';

export const themedStyles = createThemedStyles(({ colors }) => ({
  summary: { borderRadius: radii.card, backgroundColor: colors.background },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  column: { flex: 1 },
  stack: { gap: spacing.lg },
}));
