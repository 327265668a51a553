import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii } from '../../styles/tokens';

const THUMB_SIZE = 26;
const TRACK_PADDING = 2;
export const THUMB_TRAVEL = 20;

export const themedStyles = createThemedStyles(({ colors, shadows }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.round,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.switchThumb,
    boxShadow: shadows.raised,
  },
}));
