import { TireModel } from "./TireModel";

const MINUTE_MS = 60_000;
const PARAMETERS = {
  side: "left",
  slot: null,
  coldKpa: 700,
  warmUpC: 30,
  timeConstantMs: 20 * MINUTE_MS,
};
const DRIVING = {
  ambientC: 20,
  isMoving: true,
  rainCoolingFraction: 0,
  sunHeatC: { left: 0, right: 0 },
};

function simulateTire(minutes, conditions = {}, faults = {}) {
  const tire = Object.assign(new TireModel(PARAMETERS, 20), faults);
  tire.advanceTime(minutes * MINUTE_MS, { ...DRIVING, ...conditions });
  return tire;
}

it("completes 63 percent of the warm-up in one time constant", () => {
  expect(simulateTire(20).tempC).toBeCloseTo(38.96);
});

it("raises absolute pressure in proportion to absolute temperature", () => {
  expect(simulateTire(600).kpa).toBeCloseTo(782, 1);
});

it.each([
  [20, "a stop", { isMoving: false }, {}],
  [35, "rain", { rainCoolingFraction: 0.5 }, {}],
  [56, "sun on its side", { sunHeatC: { left: 6, right: 0 } }, {}],
  [90, "a dragging brake", {}, { brakeHeatC: 40 }],
])("converges to %d °C with %s", (tempC, _cause, conditions, faults) => {
  expect(simulateTire(600, conditions, faults).tempC).toBeCloseTo(tempC);
});

it("loses pressure at the leak rate", () => {
  expect(simulateTire(10, { isMoving: false }, { leakKpaPerMinute: 5 }).kpa).toBeCloseTo(650);
});

it("stops leaking at atmospheric pressure", () => {
  expect(simulateTire(600, {}, { leakKpaPerMinute: 5 }).kpa).toBe(0);
});
