import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, SCREEN_MARGIN, spacing } from '../../styles/tokens';
import { typography } from '../../styles/typography';

export const themedStyles = createThemedStyles(({ colors }) => ({
  header: {
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  figureLine: {
    minHeight: typography.display.lineHeight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  resetAction: { marginLeft: 'auto' },
  scrubHeadline: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.background,
  },
  canvas: { flex: 1, pointerEvents: 'none' },
  markerLabel: {
    position: 'absolute',
    paddingHorizontal: 2,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  note: { paddingHorizontal: spacing.xs },
  tableItem: {
    paddingHorizontal: SCREEN_MARGIN,
    backgroundColor: colors.background,
  },
  columnHeadings: {
    flexDirection: 'row',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  yearRow: { gap: 3, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  yearTitleLine: { flexDirection: 'row', alignItems: 'center' },
  yearTitle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  movementLine: { flexDirection: 'row' },
  labelCell: { flex: 1.1 },
  cell: { flex: 1 },
  details: {
    gap: spacing.md,
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  detailGroup: { gap: 2 },
  detailLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
