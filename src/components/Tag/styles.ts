import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii } from '../../styles/tokens';

export const themedStyles = createThemedStyles(({ colors }) => ({
  tag: { paddingHorizontal: 7, borderRadius: radii.round },
  fill: { backgroundColor: colors.fill },
  surface: { backgroundColor: colors.surface },
}));
