import { StyleSheet } from 'react-native';

import { SCREEN_MARGIN, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  appName: { marginTop: spacing.sm },
  list: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs },
  licenceText: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
