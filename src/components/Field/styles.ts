import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, sizes, spacing } from '../../styles/tokens';
import { fonts } from '../../styles/typography';

export const themedStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.textPrimary },
  invalidBox: { borderColor: colors.negative },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.textPrimary,
  },
  largeInput: { fontFamily: fonts.bold, fontSize: 24 },
  selectedValue: { flex: 1, paddingVertical: spacing.md, fontSize: 16 },
}));
