import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, SCREEN_MARGIN, spacing } from '../../styles/tokens';

export const themedStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: {
    alignItems: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxxl,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    overflow: 'hidden',
  },
  closeButton: { alignSelf: 'flex-end', marginRight: -spacing.sm },
  title: { marginTop: spacing.lg },
  features: { paddingHorizontal: spacing.sm, paddingTop: spacing.md },
}));
