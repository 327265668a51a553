import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, SCREEN_MARGIN, sizes, spacing } from '../../styles/tokens';

export const themedStyles = createThemedStyles(({ colors }) => ({
  intro: {
    paddingTop: spacing.sm,
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: spacing.xxl,
  },
  introTitle: { gap: spacing.xs, marginBottom: spacing.xs },
  examples: { gap: spacing.md },
  // The background shows through the gaps as the grid lines.
  sheet: {
    gap: 1,
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.separator,
  },
  sheetRow: { flexDirection: 'row', gap: 1 },
  sheetCell: {
    flex: 1,
    padding: spacing.sm,
    backgroundColor: colors.surface,
  },
  sheetHeading: { backgroundColor: colors.tile },

  list: { paddingBottom: spacing.xxl },
  margins: { paddingHorizontal: SCREEN_MARGIN },
  reviewHeader: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  chart: { marginHorizontal: -SCREEN_MARGIN },
  dateOrder: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
  sectionHeading: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.md,
  },
  goalQuestion: {
    gap: spacing.sm,
    paddingLeft: spacing.lg + sizes.badge + spacing.md,
    paddingRight: spacing.lg,
    paddingBottom: spacing.md,
  },
  cellRow: {
    gap: 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  cellLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  cellText: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: spacing.sm,
    backgroundColor: colors.fill,
  },
  footnote: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.lg },
  progress: {
    minHeight: sizes.control,
    justifyContent: 'center',
    gap: spacing.sm,
  },
}));
