export const BRAND_COLORS = {
  gradientStart: "#3FE9DB",
  gradientEnd: "#0BB8A9",
  logoGradientEnd: "#03A093",
  onGradient: "#04211E",
} as const;

export const PRIMARY_GRADIENT = [BRAND_COLORS.gradientStart, BRAND_COLORS.gradientEnd] as const;

export const LIGHT_COLORS = {
  background: "#FFFFFF",
  surface: "#F5F7F7",
  sheet: "#FFFFFF",
  divider: "#E6EAEA",
  border: "#CDD4D4",
  text: "#0E1716",
  textSecondary: "#566261",
  brand: "#00776D",
  brandTint: "#E3F7F4",
  accent: BRAND_COLORS.gradientEnd,
  onAccent: BRAND_COLORS.onGradient,
  thumb: "#FFFFFF",
  okTint: "#E9F7EC",
  okBorder: "#2E9E4F",
  okText: "#11612B",
  warnFill: "#FFD666",
  onWarnFill: "#3D2600",
  warnTint: "#FFF5DC",
  warnText: "#7A4A00",
  alarmFill: "#CD1515",
  onAlarmFill: "#FFFFFF",
  alarmButtonText: "#870000",
  alarmTint: "#FDECEC",
  alarmText: "#B80909",
  tire: "#0E1716",
  chassis: "#C3CCCB",
  trailerBody: "#EEF2F2",
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: "#0A1110",
  surface: "#151E1D",
  sheet: "#0F1817",
  divider: "#222D2C",
  border: "#364342",
  text: "#F1F6F5",
  textSecondary: "#9DABA9",
  brand: "#3FE9DB",
  brandTint: "#0E2B28",
  okTint: "#10251A",
  okBorder: "#2F8F4E",
  okText: "#8FE3A8",
  warnFill: "#F2BB42",
  warnTint: "#2E2410",
  warnText: "#F6CD75",
  alarmFill: "#D92020",
  alarmTint: "#341414",
  alarmText: "#FF9A94",
  tire: "#566261",
  chassis: "#41504E",
  trailerBody: "#151E1D",
};

export type Tone = "neutral" | "brand" | "ok" | "warn" | "alarm";

export const TONE_COLORS: Record<Tone, { fill: ColorName; text: ColorName }> = {
  neutral: { fill: "surface", text: "textSecondary" },
  brand: { fill: "brandTint", text: "brand" },
  ok: { fill: "okTint", text: "okText" },
  warn: { fill: "warnTint", text: "warnText" },
  alarm: { fill: "alarmTint", text: "alarmText" },
};
