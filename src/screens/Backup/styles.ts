import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/tokens';

export const themedStyles = createThemedStyles(({ colors }) => ({
  statusCard: { gap: spacing.sm, marginTop: spacing.xs },
  progress: { gap: spacing.sm, paddingBottom: spacing.xs },
  centred: { flexGrow: 1, justifyContent: 'center' },
  panel: { borderRadius: radii.card, backgroundColor: colors.background },
}));
