import { createThemedStyles } from '../../styles/createThemedStyles';
import { SCREEN_MARGIN, spacing } from '../../styles/tokens';

export const themedStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.surface,
    backgroundColor: colors.surface,
  },
  separatedFooter: { borderTopColor: colors.separator },
  footerContent: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.md,
  },
}));
