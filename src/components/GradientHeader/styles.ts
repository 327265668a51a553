import { StyleSheet } from 'react-native';

import { radii, SCREEN_MARGIN, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    overflow: 'hidden',
  },
});
