import { createThemedStyles } from '../../styles/createThemedStyles';
import { SCREEN_MARGIN, spacing } from '../../styles/tokens';

export const themedStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
  body: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xxl,
  },
  title: { marginTop: spacing.lg },
}));
