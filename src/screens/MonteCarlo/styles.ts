import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';

export const REFERENCE_LABEL_HEIGHT = 18;

export const styles = StyleSheet.create({
  labelRow: { paddingTop: REFERENCE_LABEL_HEIGHT - spacing.xs },
  canvas: { flex: 1, pointerEvents: 'none' },
  referenceLabel: { position: 'absolute', pointerEvents: 'none' },
  readout: { gap: spacing.xs, marginTop: spacing.xs },
  readoutLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
