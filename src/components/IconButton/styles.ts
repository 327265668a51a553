import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, sizes } from '../../styles/tokens';

export const themedStyles = createThemedStyles(({ colors }) => ({
  touchTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 2,
  },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  surface: { backgroundColor: colors.surface },
  fill: { backgroundColor: colors.fill },
  onGradient: { backgroundColor: colors.fillOnGradient },
  plain: {},
}));
