import { StyleSheet } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, SCREEN_MARGIN, spacing } from '../../styles/tokens';
import { typography } from '../../styles/typography';

export const themedStyles = createThemedStyles(({ colors }) => ({
  flexible: { flex: 1 },
  shrinkable: { flexShrink: 1 },
  row: { flexDirection: 'row' },
  header: { paddingBottom: spacing.sm },
  headlineRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingTop: spacing.sm,
  },
  headlineActions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -6,
  },
  dateTile: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.tile,
  },
  dateTileDay: { marginTop: -2 },
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.card,
    backgroundColor: colors.fillOnGradient,
  },
  chart: {
    minHeight: 132,
    marginHorizontal: -SCREEN_MARGIN,
    marginTop: spacing.xs,
  },
  ranges: { marginHorizontal: -SCREEN_MARGIN },
  balanceCards: { gap: spacing.md },
  balanceCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
  },
  breakdownFigures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
  trailingFigure: { flexGrow: 1, alignItems: 'flex-end' },
}));

export const styles = StyleSheet.create({
  goalCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  goalCardText: { flex: 1, gap: 2 },
  // On Android the last span of a line sets its height.
  suffix: { lineHeight: typography.section.lineHeight },
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  promptRow: { flex: 1 },
  paymentActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
