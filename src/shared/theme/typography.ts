import { Platform, type TextStyle } from 'react-native';

/** Each weight is its own family, because Android does not select a custom font's file by `fontWeight`. */
export const fontNames = {
  regular: 'Mukta-Regular',
  semibold: 'Mukta-SemiBold',
  bold: 'Mukta-Bold',
} as const;

/** Browsers show the fallback while the font downloads. */
const FALLBACK = Platform.select({ web: ', system-ui, sans-serif', default: '' });

export const fontFamilies = {
  regular: fontNames.regular + FALLBACK,
  semibold: fontNames.semibold + FALLBACK,
  bold: fontNames.bold + FALLBACK,
};

/** Line heights leave room for Devanagari vowel signs above and below the line. */
export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 46 },
  headline: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 36 },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 30 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 28 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 21 },
  smallStrong: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
