import { type ColorName, DARK_COLORS, LIGHT_COLORS, PRIMARY_GRADIENT, TONE_COLORS } from "./colors";

const SURFACES: ColorName[] = ["background", "surface", "sheet", "brandTint", "trailerBody"];
const TEXT_COLORS: ColorName[] = [
  "text",
  "textSecondary",
  "brand",
  "okText",
  "warnText",
  "alarmText",
];
const COLOR_PAIRS: { text: ColorName; fill: ColorName }[] = [
  ...SURFACES.flatMap((fill) => TEXT_COLORS.map((text) => ({ text, fill }))),
  ...Object.values(TONE_COLORS),
  { text: "text", fill: "okTint" },
  { text: "onWarnFill", fill: "warnFill" },
  { text: "onAlarmFill", fill: "alarmFill" },
  { text: "alarmButtonText", fill: "onAlarmFill" },
  { text: "background", fill: "text" },
  { text: "background", fill: "brand" },
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test("computes the reference ratio of #767676 on white", () => {
  expect(getContrastRatio("#767676", "#FFFFFF")).toBeCloseTo(4.54);
});

describe.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
])("%s theme", (_, colors) => {
  test.each(COLOR_PAIRS)("$text on $fill reaches 4.5:1", ({ text, fill }) => {
    expect(getContrastRatio(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(PRIMARY_GRADIENT)("the primary label on %s reaches 4.5:1", (fill) => {
    expect(getContrastRatio(colors.onAccent, fill)).toBeGreaterThanOrEqual(4.5);
  });
});
