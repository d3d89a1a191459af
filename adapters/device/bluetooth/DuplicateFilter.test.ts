import fc from "fast-check";
import { DuplicateFilter } from "./DuplicateFilter";
import type { ScanResult } from "./scanResult";

const READING: ScanResult = {
  id: "sensor-1",
  name: null,
  localName: null,
  rssi: -60,
  manufacturerData: "AQID",
  serviceUUIDs: null,
  serviceData: null,
};

/** Returns the decision of a new filter for each pair of a time and changes to `READING`. */
function filterResults(...results: [number, Partial<ScanResult>?][]) {
  const filter = new DuplicateFilter();
  return results.map(([time, changes]) => filter.acceptResult({ ...READING, ...changes }, time));
}

test("drops an identical payload for 5 s after the accepted one", () => {
  expect(filterResults([0], [3_000], [4_999], [5_000])).toEqual([true, false, false, true]);
});

test("accepts a changed payload at once", () => {
  expect(filterResults([0], [1, { manufacturerData: "BAUG" }])).toEqual([true, true]);
});

test("accepts a return to the payload before the last", () => {
  expect(filterResults([0], [1, { manufacturerData: "BAUG" }], [2])).toEqual([true, true, true]);
});

test("accepts changed service data", () => {
  const decisions = filterResults(
    [0, { serviceData: { "0126": "AQ==" } }],
    [1, { serviceData: { "0126": "Ag==" } }],
  );

  expect(decisions).toEqual([true, true]);
});

test("drops the same service data in another key order", () => {
  const decisions = filterResults(
    [0, { serviceData: { ee00: "AQ==", faf0: "Ag==" } }],
    [1, { serviceData: { faf0: "Ag==", ee00: "AQ==" } }],
  );

  expect(decisions).toEqual([true, false]);
});

test("accepts the same payload from another device", () => {
  expect(filterResults([0], [1, { id: "sensor-2" }])).toEqual([true, true]);
});

test("drops a copy that differs only in signal strength", () => {
  expect(filterResults([0], [1, { rssi: -80 }])).toEqual([true, false]);
});

test("drops a copy that follows a frame without data", () => {
  expect(filterResults([0], [1, { manufacturerData: null }], [2])).toEqual([true, true, false]);
});

test("restarts the window when the clock is set back", () => {
  expect(filterResults([3_600_000], [0], [1], [5_000])).toEqual([true, true, false, true]);
});

test.each([
  ["runs forward", 60_000],
  ["is repeatedly set back", -60_000],
])("holds two bursts of 2,000 rotating addresses after 14 hours if the clock %s", (_, stepMs) => {
  const filter = new DuplicateFilter();

  for (let minute = 0; minute < 14 * 60; minute += 15) {
    for (let index = 0; index < 2_000; index += 1) {
      filter.acceptResult({ ...READING, id: `${minute}-${index}` }, minute * stepMs);
    }
  }

  expect(filter.entryCount).toBe(4_000);
});

test("decides as a filter without eviction does", () => {
  const event = fc.record({
    id: fc.constantFrom("a", "b", "c"),
    manufacturerData: fc.constantFrom("AQ==", "Ag=="),
    delayMs: fc.nat(4_000),
  });

  fc.assert(
    fc.property(fc.array(event, { maxLength: 60, size: "max" }), (events) => {
      const filter = new DuplicateFilter();
      const accepted = new Map();
      let now = 0;
      for (const { id, manufacturerData, delayMs } of events) {
        now += delayMs;
        const last = accepted.get(id);
        const expected = last?.manufacturerData !== manufacturerData || now - last.time >= 5_000;
        if (expected) accepted.set(id, { manufacturerData, time: now });

        expect(filter.acceptResult({ ...READING, id, manufacturerData }, now)).toBe(expected);
      }
    }),
    { seed: 1 },
  );
});
