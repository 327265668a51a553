import { createThemedStyles } from '../../styles/createThemedStyles';
import { sizes } from '../../styles/tokens';
import { KNOB_SIZE } from './dialGeometry';

export const MAX_DIAL_SIZE = 270;

export const themedStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    // The buttons extend into the screen margin to leave the dial its width.
    marginHorizontal: -sizes.touchTarget / 3,
  },
  dial: {
    flex: 1,
    maxWidth: MAX_DIAL_SIZE,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  knob: {
    position: 'absolute',
    top: -KNOB_SIZE / 2,
    left: -KNOB_SIZE / 2,
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: KNOB_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.textPrimary,
    pointerEvents: 'none',
  },
  readout: { width: 150, alignItems: 'center', pointerEvents: 'none' },
}));
