import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  legend: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
  },
  item: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
  swatch: { width: 10, height: 10, borderRadius: radii.round },
});
