import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, sizes, spacing } from '../../styles/tokens';

export const themedStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.textPrimary },
  secondary: {
    backgroundColor: colors.surface,
    borderColor: colors.separator,
    borderWidth: 1,
  },
  destructive: { backgroundColor: colors.negative },
  text: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1, fontSize: 16 },
}));
