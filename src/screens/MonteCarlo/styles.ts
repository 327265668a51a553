import { createThemedStyles } from '../../styles/createThemedStyles';
import { spacing } from '../../styles/tokens';

export const FAN_HEIGHT = 150;

export const themedStyles = createThemedStyles(() => ({
  fan: { height: FAN_HEIGHT, marginBottom: spacing.xs },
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
}));
