import { createThemedStyles } from '../styles/createThemedStyles';
import { radii } from '../styles/tokens';
import { fonts } from '../styles/typography';

export const themedStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim, overflow: 'hidden' },
  sheet: {
    flex: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  tabBar: {
    paddingTop: 2,
    paddingHorizontal: 8,
    backgroundColor: colors.surface,
    borderTopColor: colors.separator,
    elevation: 0,
  },
  tabLabel: {
    marginHorizontal: -5,
    maxWidth: 80,
    fontFamily: fonts.medium,
    fontSize: 11,
    fontWeight: 'normal',
    lineHeight: 16,
  },
}));
