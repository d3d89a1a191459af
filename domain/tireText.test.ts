import { DEFAULT_LIMITS } from "./limits";
import { explainAdvisory, formatPressureTrend } from "./tireText";

const UNITS = { pressureUnit: "psi", tempUnit: "F" };
const TIRE = { reading: { kpa: 700 }, limits: DEFAULT_LIMITS };

test.each([
  [583, "Down 17 psi in 14 min"],
  [735, "Up 5 psi in 14 min"],
  [704, "Steady for 14 min"],
])("describes a change from 700 to %d kPa as %s", (kpa, expected) => {
  const readings = [
    { kpa: 700, at: 0 },
    { kpa, at: 14 * 60_000 },
  ];
  expect(formatPressureTrend(readings, "psi")).toBe(expected);
});

test("measures a drop from the peak of a warm-up", () => {
  const readings = [690, 750, 690].map((kpa, index) => ({ kpa, at: index * 5 * 60_000 }));
  expect(formatPressureTrend(readings, "psi")).toBe("Down 9 psi in 5 min");
});

test("gives no trend for one reading", () => {
  expect(formatPressureTrend([{ kpa: 700, at: 0 }], "psi")).toBeNull();
});

test("explains a pressure loss with its rate and the time to the low limit", () => {
  expect(explainAdvisory({ type: "pressureLoss", kpaPerMinute: 2 }, TIRE, UNITS)).toBe(
    "About 17 psi an hour. It will reach the low limit in about 40 min.",
  );
});

test("converts a temperature difference without the 32 °F offset", () => {
  expect(explainAdvisory({ type: "wheelOverTemperature", excessC: 20 }, TIRE, UNITS)).toMatch(
    /^This wheel is 36 °F hotter/,
  );
});
