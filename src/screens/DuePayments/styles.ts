import { StyleSheet } from 'react-native';

import { SCREEN_MARGIN, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.lg },
  introduction: { alignItems: 'flex-start', gap: spacing.xs },
  taxYear: {
    marginTop: spacing.md,
    marginBottom: spacing.sm,
    marginHorizontal: -spacing.xs,
  },
  row: { paddingVertical: spacing.xs },
});
