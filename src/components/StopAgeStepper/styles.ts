import { createThemedStyles } from '../../styles/createThemedStyles';
import { spacing } from '../../styles/tokens';

export const themedStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.md,
    marginBottom: -spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
  controls: { flexDirection: 'row', alignItems: 'center' },
  age: { minWidth: 36 },
}));
