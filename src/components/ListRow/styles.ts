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
    alignItems: 'center',
    gap: spacing.sm,
  },
  stackedColumns: { flex: 1, gap: 2 },
  textColumn: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  title: { flexShrink: 1 },
  valueColumn: { alignItems: 'flex-end' },
});
