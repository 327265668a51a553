import { StyleSheet } from 'react-native';

import { radii } from '../../styles/tokens';

export const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
