import { SimulatedClock } from "@/dev/fakes/SimulatedClock";
import { ScanDeduplicator } from "./ScanDeduplicator";

let clock;
let deduplicator;

beforeEach(() => {
  clock = new SimulatedClock(0);
  deduplicator = new ScanDeduplicator(clock);
  deduplicator.acceptScan("00FF10");
});

test("rejects a code for as long as it stays in view", async () => {
  await clock.advanceTime(1500);
  deduplicator.acceptScan("00FF10");
  await clock.advanceTime(1500);
  expect(deduplicator.acceptScan("00FF10")).toBe(false);
});

test("accepts a code that was out of view for 2 s", async () => {
  await clock.advanceTime(2000);
  expect(deduplicator.acceptScan("00FF10")).toBe(true);
});

test("accepts each of two alternating codes once", () => {
  const results = ["AB12CD", "00FF10", "AB12CD"].map((content) => deduplicator.acceptScan(content));
  expect(results).toEqual([true, false, false]);
});
