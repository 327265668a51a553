import { StyleSheet } from 'react-native';

import { SCREEN_MARGIN, sizes, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN - 2,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  trailing: { width: sizes.touchTarget },
});
