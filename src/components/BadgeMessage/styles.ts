import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  column: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  title: { marginTop: spacing.sm },
});
