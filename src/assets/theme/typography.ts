/** Each name is both the file name (Android) and the PostScript name (iOS). */
export const fontFamilies = {
  medium: 'Montserrat-Medium',
  semiBold: 'Montserrat-SemiBold',
  bold: 'Montserrat-Bold',
  monospace: 'JetBrainsMono-Medium',
};

export const typography = {
  timer: { fontFamily: fontFamilies.bold, fontSize: 60, lineHeight: 70 },
  result: { fontFamily: fontFamilies.bold, fontSize: 40, lineHeight: 48 },
  figure: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34 },
  headline: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: fontFamilies.semiBold, fontSize: 18, lineHeight: 24 },
  instruction: { fontFamily: fontFamilies.medium, fontSize: 18, lineHeight: 26 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  hash: { fontFamily: fontFamilies.monospace, fontSize: 13, lineHeight: 22 },
};

export type TextVariant = keyof typeof typography;

const MAX_SCALED_FONT_SIZE = 36;

/** Body text follows the system's text size up to 200%. Text that is already large grows less. */
export function getMaxFontScale(fontSize: number): number {
  return Math.min(2, Math.max(1.1, MAX_SCALED_FONT_SIZE / fontSize));
}

/** For headers and pills, which must leave room for the content. */
export const COMPACT_MAX_FONT_SCALE = 1.35;
