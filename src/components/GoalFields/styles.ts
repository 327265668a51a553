import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/tokens';
import { applyOpacity } from '../../styles/tones';

export const themedStyles = createThemedStyles(({ colors }) => ({
  fields: { gap: spacing.md },
  typeGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  typeTile: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radii.control,
  },
  fullWidthTile: { flexBasis: '100%' },
  selectedTile: {
    borderColor: colors.accent,
    backgroundColor: applyOpacity(colors.accent, 0.1),
  },
  typeLabel: { flex: 1 },
}));
