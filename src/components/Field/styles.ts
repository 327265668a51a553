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
  // With `wideInput`, a trailing button that needs more room wraps below.
  wrappingBox: {
    flexWrap: 'wrap',
    alignContent: 'center',
    rowGap: 0,
    paddingVertical: 6,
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
  wideInput: { minWidth: '60%' },
  largeInput: { fontFamily: fonts.bold, fontSize: 24 },
  selectedValue: { flex: 1, paddingVertical: spacing.md, fontSize: 16 },
}));
