import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  picker: { gap: spacing.xs },
  holdingRow: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
});
