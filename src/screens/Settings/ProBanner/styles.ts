import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../../styles/tokens';

export const styles = StyleSheet.create({
  banner: {
    minHeight: 70,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  summary: {
    flexGrow: 1,
    flexBasis: 146,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  fullWidth: { flexBasis: '100%' },
  text: { flexShrink: 1 },
});
