import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  categoryFields: { gap: spacing.md },
  priceAction: { flexDirection: 'row', marginVertical: -spacing.sm },
});
