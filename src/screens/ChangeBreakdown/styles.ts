import { createThemedStyles } from '../../styles/createThemedStyles';
import { SCREEN_MARGIN, sizes, spacing } from '../../styles/tokens';

export const PLOT_HEIGHT = 132;

export const themedStyles = createThemedStyles(() => ({
  list: { paddingHorizontal: SCREEN_MARGIN },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  waterfall: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    marginHorizontal: -spacing.xs,
  },
  column: { flex: 1, gap: 6 },
  plot: { height: PLOT_HEIGHT },
  bar: {
    position: 'absolute',
    left: '11%',
    right: '11%',
    minHeight: 2,
    borderRadius: 5,
  },
  columnLabel: { marginHorizontal: -spacing.sm },
  growthSources: {
    gap: spacing.xs,
    paddingLeft: spacing.lg + sizes.badge + spacing.md,
    paddingRight: spacing.lg,
    paddingBottom: spacing.md,
  },
  growthSource: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
