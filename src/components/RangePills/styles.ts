import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, sizes, spacing } from '../../styles/tokens';

export const themedStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  touchTarget: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pill: {
    minWidth: sizes.touchTarget,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
  },
  selectedPill: { backgroundColor: colors.textPrimary },
}));
