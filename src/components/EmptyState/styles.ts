import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  illustration: { alignItems: 'center', marginBottom: spacing.md },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
