import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, sizes, spacing } from '../../styles/tokens';

export const themedStyles = createThemedStyles(
  ({ colors, colorScheme, shadows }) => ({
    container: { pointerEvents: 'box-none' },
    toast: {
      minHeight: 48,
      flexDirection: 'row',
      alignItems: 'center',
      marginHorizontal: spacing.xl,
      borderRadius: radii.control,
      backgroundColor:
        colorScheme === 'dark' ? colors.surfaceRaised : colors.tile,
      boxShadow: shadows.floating,
      pointerEvents: 'box-none',
    },
    message: {
      flex: 1,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      pointerEvents: 'none',
    },
    doubleTapGuard: { position: 'absolute', inset: 0 },
    action: {
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      paddingHorizontal: spacing.lg,
    },
  }),
);
