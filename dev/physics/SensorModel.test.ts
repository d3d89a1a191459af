import { SeededRandom } from "./SeededRandom";
import { SensorModel } from "./SensorModel";

const PARAMETERS = {
  reportIntervalMs: 60_000,
  temperatureFraction: 0.25,
  timeConstantMs: 120_000,
  pressureStepKpa: 2,
};

/** Returns the packets of 2,000 report intervals, with the air 40 °C above ambient. */
function collectPackets(seed = 1) {
  const tire = { kpa: 700, tempC: 60 };
  const sensor = new SensorModel("AB12CD", tire, PARAMETERS, new SeededRandom(seed));
  return Array.from({ length: 4000 }, () => sensor.advanceTime(30_000, 20)).filter(Boolean);
}

it("reports its fraction of the temperature rise", () => {
  expect(collectPackets().at(-1).tempC).toBe(30);
});

it("reports quantized pressures within 2 kPa", () => {
  expect(new Set(collectPackets().map(({ kpa }) => kpa))).toEqual(new Set([698, 700, 702]));
});

it("loses about 15 percent of its packets", () => {
  expect(collectPackets().length / 2000).toBeCloseTo(0.85, 1);
});

it("repeats its packets for the same seed", () => {
  expect(collectPackets(7)).toEqual(collectPackets(7));
});
