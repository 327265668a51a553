import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  screen: { minHeight: sizes.touchTarget, marginTop: spacing.md },
  section: { minHeight: sizes.touchTarget, marginBottom: -spacing.xs },
  group: {
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  title: { flexShrink: 1 },
});
