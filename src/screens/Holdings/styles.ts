import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, SCREEN_MARGIN, sizes, spacing } from '../../styles/tokens';

export const themedStyles = createThemedStyles(({ colors, shadows }) => ({
  listContent: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: sizes.addButton + 2 * spacing.xl,
  },
  listHeader: { gap: spacing.sm },
  firstSectionHeading: { gap: spacing.xs, paddingTop: spacing.sm },
  sectionHeading: { paddingTop: spacing.lg },
  groupHeading: { paddingTop: spacing.md },
  headingAboveCard: { paddingBottom: spacing.md },
  addButton: {
    position: 'absolute',
    right: spacing.xl,
    bottom: spacing.xl,
    borderRadius: radii.round,
    boxShadow: shadows.floating,
  },
  addButtonFace: {
    width: sizes.addButton,
    height: sizes.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  illustration: { width: 250, marginBottom: spacing.lg },
  illustrationCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  illustrationLines: { flex: 1, gap: spacing.sm },
  illustrationLine: {
    width: 48,
    height: 9,
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  longLine: { width: 92 },
}));
