import { createThemedStyles } from '../../styles/createThemedStyles';
import { SCREEN_MARGIN, spacing } from '../../styles/tokens';

export const themedStyles = createThemedStyles(({ colors }) => ({
  sheet: { flex: 1, backgroundColor: colors.surface },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1, fontSize: 24, lineHeight: 30 },
}));
