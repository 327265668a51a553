import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, sizes, spacing } from '../../styles/tokens';

export const themedStyles = createThemedStyles(({ colors }) => ({
  touchTarget: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexShrink: 1,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  fill: { backgroundColor: colors.fill },
  onGradient: { backgroundColor: colors.fillOnGradient },
  primary: { backgroundColor: colors.textPrimary },
  label: { flexShrink: 1 },
}));
