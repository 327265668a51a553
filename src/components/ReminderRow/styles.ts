import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
