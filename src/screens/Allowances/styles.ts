import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, SCREEN_MARGIN, spacing } from '../../styles/tokens';

export const themedStyles = createThemedStyles(({ colors }) => ({
  listContent: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xxl },
  listHeader: { gap: spacing.md, marginBottom: spacing.md },
  tile: {
    minHeight: 118,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.tile,
  },
  tileText: { flex: 1, gap: spacing.xs },
  figureLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  reminderSwitch: { minWidth: 72, alignItems: 'center', gap: spacing.xs },
  card: { gap: spacing.md },
  cardLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  cardTitle: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  shrinkable: { flexShrink: 1 },
  cardFooter: { marginHorizontal: -spacing.lg, marginBottom: -spacing.lg },
  separator: {
    height: 1,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.separator,
  },
  upsellCard: { padding: 0 },
  upsellHeader: {
    alignItems: 'flex-start',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    overflow: 'hidden',
  },
  upsellFooter: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
}));
