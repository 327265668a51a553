import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/tokens';

export const themedStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg },
  separator: {
    height: 1,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.separator,
  },
  segment: { backgroundColor: colors.surface, overflow: 'hidden' },
  firstSegment: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastSegment: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
