import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  body: { flex: 1 },
  message: { paddingVertical: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginBottom: -6,
  },
});
