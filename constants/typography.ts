// Android selects a bundled font by family name only, so each weight is its own family.
export const FONTS = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;
export type FontWeight = keyof typeof FONTS;

export const TYPE_SCALE = {
  readingLarge: { fontFamily: FONTS.bold, fontSize: 56, lineHeight: 64, letterSpacing: -1.5 },
  reading: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  sheetTitle: { fontFamily: FONTS.semibold, fontSize: 21, lineHeight: 26, letterSpacing: -0.2 },
  header: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 23 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
} as const;
export type TextVariant = keyof typeof TYPE_SCALE;

export const MAX_FONT_SCALE = 2;
/** Limit for text in bars, badges and other parts whose width cannot grow. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
