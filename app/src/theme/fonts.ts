import { Platform, type TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  regular: 'BricolageGrotesque-Regular',
  medium: 'BricolageGrotesque-Medium',
  semiBold: 'BricolageGrotesque-SemiBold',
  bold: 'BricolageGrotesque-Bold',
  extraBold: 'BricolageGrotesque-ExtraBold',
};

/** Props for SVG text. Android selects the face by family alone; iOS also needs its weight. */
export const SVG_FONTS = {
  medium: {
    fontFamily: FONT_FAMILIES.medium,
    fontWeight: Platform.OS === 'ios' ? '500' : 'normal',
  },
  bold: { fontFamily: FONT_FAMILIES.bold, fontWeight: Platform.OS === 'ios' ? '700' : 'normal' },
};

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 26, lineHeight: 34 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 26 },
  screenTitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 22 },
  question: { fontFamily: FONT_FAMILIES.medium, fontSize: 17, lineHeight: 26 },
  largeButton: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: FONT_FAMILIES.bold, fontSize: 15, lineHeight: 20 },
  option: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: FONT_FAMILIES.bold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Replaces Greek omega and mu, which the font lacks, with its ohm and micro signs. */
export function replaceMissingGlyphs(text: string): string {
  return text.replace(/\u03A9/g, '\u2126').replace(/\u03BC/g, '\u00B5');
}
