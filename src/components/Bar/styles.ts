import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii } from '../../styles/tokens';

export const themedStyles = createThemedStyles(({ colors }) => ({
  bar: {
    height: 10,
    flexDirection: 'row',
    gap: 2,
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  track: { backgroundColor: colors.fill },
  progress: { borderRadius: radii.round },
  segment: { flexBasis: 3 },
}));
