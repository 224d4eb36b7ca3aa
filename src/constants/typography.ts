/** One family per weight: Android ignores fontWeight and fontStyle for fonts loaded at runtime. */
export const FONTS = {
  regular: 'OpenSauceOne-Regular',
  italic: 'OpenSauceOne-Italic',
  semibold: 'OpenSauceOne-SemiBold',
  bold: 'OpenSauceOne-Bold',
  code: 'JetBrainsMonoNL-Regular',
} as const;

const CODE_LINE_HEIGHT_RATIO = 1.55;
/** The width of every character of the code font, as a fraction of the font size. */
export const CODE_CHARACTER_WIDTH_RATIO = 0.6;

export function getCodeTextStyle(fontSize: number) {
  return {
    fontFamily: FONTS.code,
    fontSize,
    lineHeight: Math.round(fontSize * CODE_LINE_HEIGHT_RATIO),
  };
}

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  smallStrong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  code: getCodeTextStyle(14),
  codeSmall: getCodeTextStyle(12),
};

export type TextVariant = keyof typeof TEXT_STYLES;

/** Font scale limit for bars and segments, whose width cannot grow with their labels. */
export const MAX_CONTROL_FONT_SCALE = 1.3;
