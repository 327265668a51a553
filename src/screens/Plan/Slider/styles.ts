import { createThemedStyles } from '../../../styles/createThemedStyles';
import { radii, sizes } from '../../../styles/tokens';
import { THUMB_SIZE } from './sliderScale';

const TRACK_HEIGHT = 8;

export const themedStyles = createThemedStyles(({ colors }) => ({
  touchArea: { height: sizes.touchTarget, justifyContent: 'center' },
  disabled: { opacity: 0.45 },
  track: {
    height: TRACK_HEIGHT,
    borderRadius: radii.round,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
  fill: {
    position: 'absolute',
    right: '100%',
    width: '100%',
    height: TRACK_HEIGHT,
    backgroundColor: colors.textPrimary,
  },
  detent: {
    position: 'absolute',
    width: 2,
    height: 20,
    marginLeft: -1,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  thumb: {
    position: 'absolute',
    left: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    borderWidth: 7,
    borderColor: colors.textPrimary,
    backgroundColor: colors.surface,
  },
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -4,
  },
  // Has the width of the row, so an offset of half the width centres it at 0.
  detentLabel: { position: 'absolute', width: '100%', marginLeft: '-50%' },
}));
