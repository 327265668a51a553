import { StyleSheet } from 'react-native';

import { radii } from '../../styles/tokens';

export const styles = StyleSheet.create({
  appIcon: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
});
