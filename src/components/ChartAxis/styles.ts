import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';

export const TICK_WIDTH = 40;

export const styles = StyleSheet.create({
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: spacing.sm,
  },
  tick: {
    position: 'absolute',
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
  },
});
