import type { TextStyle } from 'react-native';

/** PostScript names. Android cannot select a bundled font by `fontWeight`. */
export const fonts = {
  regular: 'Commissioner-Regular',
  medium: 'Commissioner-Medium',
  semiBold: 'Commissioner-SemiBold',
  bold: 'Commissioner-Bold',
} as const;

export type FontWeight = keyof typeof fonts;

export const typography = {
  display: {
    fontFamily: fonts.bold,
    fontSize: 44,
    lineHeight: 52,
    letterSpacing: -0.8,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.4,
  },
  section: {
    fontFamily: fonts.bold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.2,
  },
  subheading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Caps the system text scale. Large styles grow less, as they do on iOS. */
export const maxFontScales: Record<TextVariant, number> = {
  display: 1.3,
  title: 1.4,
  section: 1.7,
  subheading: 2,
  body: 2,
  caption: 2,
  tag: 2,
};
