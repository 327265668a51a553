import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../styles/tokens';
import { typography } from '../../styles/typography';

export const CHART_HEIGHT = 104;

export const styles = StyleSheet.create({
  headerActions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  fixedWidth: { flexShrink: 0 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
  },
  summaryText: { flex: 1, gap: spacing.xs },
  savingsCard: { paddingTop: spacing.sm },
  // Never wraps, which would move the slider while it is being dragged.
  amountRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginBottom: -spacing.xs,
  },
  stackedAmountRow: { paddingTop: spacing.sm },
  amountLabel: { flexGrow: 1, flexShrink: 1 },
  amountButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  // On Android the last span of a line sets its height.
  amountText: { flexShrink: 1, lineHeight: typography.section.lineHeight },
  chart: { marginTop: spacing.sm },
  canvas: { height: CHART_HEIGHT },
  targetLabel: { zIndex: 1, paddingRight: spacing.md },
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
  },
  outcome: { gap: 6, marginTop: spacing.md },
  outcomeColumns: { flexDirection: 'row', gap: spacing.sm },
  projectedColumn: { flex: 4 },
  gapColumn: { flex: 5 },
  messageCard: { gap: spacing.md },
  disclaimer: { marginTop: spacing.xs, paddingHorizontal: spacing.lg },
});
