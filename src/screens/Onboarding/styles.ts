import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, SCREEN_MARGIN, sizes, spacing } from '../../styles/tokens';

export const themedStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  topBar: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: SCREEN_MARGIN,
    marginBottom: -spacing.sm,
  },
  backButton: { marginLeft: -spacing.lg },
  segments: { flex: 1, flexDirection: 'row', gap: 6 },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  completedSegment: { backgroundColor: colors.textPrimary },
  introduction: { gap: spacing.sm },
  restoreButton: {
    minHeight: sizes.touchTarget,
    marginTop: -spacing.md,
    marginBottom: -spacing.lg,
    paddingVertical: 0,
  },
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: -spacing.sm,
  },
  estimate: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  footnote: { marginTop: 'auto' },
}));
