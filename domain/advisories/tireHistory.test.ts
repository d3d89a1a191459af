import { extendHistory, getSampleAt } from "./tireHistory";

function createHistory(points) {
  return points
    .map(([seconds, kpa]) => ({ at: seconds * 1000, kpa, tempC: 20 }))
    .reduce(extendHistory, null);
}

it("interpolates between readings 10 minutes apart", () => {
  expect(
    getSampleAt(
      createHistory([
        [0, 700],
        [600, 760],
      ]),
      100_000,
    ).kpa,
  ).toBeCloseTo(710);
});

it("returns the first reading for an earlier time", () => {
  expect(
    getSampleAt(
      createHistory([
        [60, 700],
        [600, 760],
      ]),
      0,
    ).kpa,
  ).toBe(700);
});

it("discards the readings before a 26-minute gap", () => {
  expect(
    getSampleAt(
      createHistory([
        [0, 700],
        [1560, 760],
      ]),
      0,
    ).kpa,
  ).toBe(760);
});

it("holds 61 samples after 14 hours of a reading a second", () => {
  const points = Array.from({ length: 14 * 3600 }, (_, seconds) => [seconds, 700]);
  expect(createHistory(points).samples).toHaveLength(61);
});
