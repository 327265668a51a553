import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, SCREEN_MARGIN, spacing } from '../../styles/tokens';

export const themedStyles = createThemedStyles(({ colors, colorScheme }) => ({
  inset: { paddingHorizontal: SCREEN_MARGIN },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN - 2,
    paddingBottom: spacing.sm,
  },
  topBarTitle: { flex: 1 },
  /** Joins the header to the top bar while iOS bounces the list. */
  overscrollFill: {
    position: 'absolute',
    bottom: '100%',
    width: '100%',
    height: 600,
  },
  header: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    overflow: 'hidden',
  },
  watermark: {
    position: 'absolute',
    right: -28,
    bottom: -40,
    opacity: colorScheme === 'dark' ? 0.14 : 0.38,
  },
  nameLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  name: { flexShrink: 1 },
  chart: { minHeight: 132 + spacing.md, paddingTop: spacing.md },
  actions: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
  },
  swipeableRow: { backgroundColor: colors.surface },
  swipeAction: {
    width: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  editAction: { backgroundColor: colors.fill },
  deleteAction: { backgroundColor: colors.negative },
}));
