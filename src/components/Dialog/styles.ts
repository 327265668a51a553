import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, SCREEN_MARGIN, spacing } from '../../styles/tokens';

export const themedStyles = createThemedStyles(({ colors }) => ({
  appContent: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  sheet: {
    maxHeight: '85%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  header: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.sm,
  },
  buttons: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.md,
  },
  list: { paddingHorizontal: spacing.sm },
  cancelButton: { marginHorizontal: SCREEN_MARGIN, marginTop: spacing.sm },
}));
