import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  flushRow: { paddingHorizontal: 0, paddingVertical: spacing.xs },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  stackedColumns: { flex: 1, gap: 2 },
  // A value that leaves less than the basis for the text wraps below it.
  textColumn: { flexBasis: 100, flexGrow: 1, flexShrink: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  title: { flexShrink: 1 },
  valueColumn: { alignItems: 'flex-end', marginLeft: 'auto' },
});
