import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';
import { typography } from '../../styles/typography';

export const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: 2 },
  // On Android the last span of a line sets its height.
  suffix: { lineHeight: typography.section.lineHeight },
});
