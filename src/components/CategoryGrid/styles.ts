import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/tokens';

export const themedStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 9,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
}));
