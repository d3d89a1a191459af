import { computeChartLayout } from "./layout";

function computeLayout(...samples: [minute: number, kpa: number][]) {
  const readings = samples.map(([minute, kpa]) => ({ at: minute * 60_000, kpa }));
  return computeChartLayout(
    { readings, limits: { lowKpa: 620, highKpa: 830 }, now: 30 * 60_000 },
    { width: 300, height: 132 },
  );
}

test("positions the limits when there are no readings", () => {
  expect(computeLayout()).toEqual({
    highLimitY: expect.closeTo(12),
    lowLimitY: expect.closeTo(112),
    segments: [],
  });
});

test("positions a single reading by time and pressure", () => {
  expect(computeLayout([15, 725]).segments).toEqual([[{ x: 150, y: expect.closeTo(62) }]]);
});

test("breaks the line at a gap in the readings", () => {
  const { segments } = computeLayout([0, 700], [5, 700], [20, 700]);
  expect(segments.map((points) => points.length)).toEqual([2, 1]);
});

test("omits readings older than 30 minutes", () => {
  expect(computeLayout([-1, 700]).segments).toEqual([]);
});

test("extends the scale to readings far outside the limits", () => {
  const points = computeLayout([29, 1500], [30, 0]).segments.flat();
  expect(points.map(({ y }) => Math.round(y))).toEqual([12, 112]);
});
