import { getNoiseKpa, INITIAL_SENSOR_NOISE, updateSensorNoise } from "./sensorNoise";

/** Reports `getKpa(minute)` for 8 hours, in bursts of `burstLength` packets. */
function measureNoiseKpa(getKpa, burstLength = 1) {
  let noise = INITIAL_SENSOR_NOISE;
  for (let minute = 0; minute < 480; minute += 1) {
    for (let index = 0; index < burstLength; index += 1) {
      noise = updateSensorNoise(noise, { at: minute * 60_000 + index * 100, kpa: getKpa(minute) });
    }
  }
  return getNoiseKpa(noise);
}

const getAlternatingKpa = (minute) => (minute % 2 === 0 ? 700 : 703);

it("measures the scatter between readings", () => {
  expect(measureNoiseKpa(getAlternatingKpa)).toBeCloseTo(2.45);
});

it("ignores the repeated packets of a burst", () => {
  expect(measureNoiseKpa(getAlternatingKpa, 5)).toBeCloseTo(2.45);
});

it("does not count a steady leak as noise", () => {
  expect(measureNoiseKpa((minute) => 700 - minute)).toBe(1);
});

it("does not count a sudden drop as noise", () => {
  expect(measureNoiseKpa((minute) => (minute < 475 ? 700 : 600))).toBe(1);
});
