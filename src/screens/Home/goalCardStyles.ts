import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: 2 },
});
