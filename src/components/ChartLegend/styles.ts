import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
  swatch: { width: 10, height: 10, borderRadius: radii.round },
});
