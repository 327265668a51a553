import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, sizes } from '../../styles/tokens';

const INSET = 3;

export const themedStyles = createThemedStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  touchTarget: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    padding: INSET,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.control - INSET,
  },
  selectedSegment: {
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.raised,
  },
  label: { fontSize: 14 },
}));
