import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/tokens';

export const themedStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  // Over the surface colour, so that it looks the same on a screen and in a card.
  tint: { position: 'absolute', inset: 0 },
  body: { flex: 1 },
  message: { paddingVertical: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginBottom: -6,
  },
}));
