import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  header: {
    gap: spacing.xs,
    paddingBottom: spacing.lg,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flexible: { flex: 1 },
  netWorthLine: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
  },
  netWorthChange: { paddingBottom: spacing.xs },
  list: { marginTop: spacing.sm },
  row: { paddingBottom: spacing.md },
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg },
  valueLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
  },
  valueField: { flexBasis: 108, flexGrow: 1, flexShrink: 1 },
  stackedValueField: { flexBasis: '100%' },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: 6,
    paddingTop: spacing.xs,
  },
});
