import { DEFAULT_LIMITS, formatLimits, getLimits } from "./limits";

const vehicle = {
  defaultLimits: { lowKpa: 600, highKpa: 800, highTempC: 70 },
  axles: [
    { index: 1, dual: false, limits: { lowKpa: 720, highKpa: 950, highTempC: 80 } },
    { index: 2, dual: true, limits: null },
  ],
};

it("returns an axle's own limits", () => {
  expect(getLimits(vehicle, "A1-R")).toEqual({ lowKpa: 720, highKpa: 950, highTempC: 80 });
});

it("returns the vehicle's default for an axle without limits", () => {
  expect(getLimits(vehicle, "A2-L-O")).toEqual({ lowKpa: 600, highKpa: 800, highTempC: 70 });
});

it.each([
  ["psi", "F", "90 to 120 psi · up to 167 °F"],
  ["bar", "C", "6.2 to 8.3 bar · up to 75 °C"],
])("formats the default limits in %s and °%s", (pressureUnit, tempUnit, expected) => {
  expect(formatLimits(DEFAULT_LIMITS, { pressureUnit, tempUnit })).toBe(expected);
});
