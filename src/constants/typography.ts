export const FONTS = {
  serif: 'Fraunces-Medium',
  regular: 'DMSans-Regular',
  semibold: 'DMSans-SemiBold',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.serif, fontSize: 92, lineHeight: 100 },
  numeral: { fontFamily: FONTS.serif, fontSize: 54, lineHeight: 62 },
  title: { fontFamily: FONTS.serif, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: FONTS.serif, fontSize: 19, lineHeight: 26 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

/** The font scale limit of text inside a drawing or a fixed-width column. */
export const COMPACT_FONT_SCALE = 1.2;

/** Text that is already large grows less under the system font scale, so that it still fits. */
export function getMaxFontScale(fontSize: number): number {
  return fontSize >= TEXT_STYLES.title.fontSize ? COMPACT_FONT_SCALE : 2;
}
