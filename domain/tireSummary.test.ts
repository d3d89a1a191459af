import { summarizeTires } from "./tireSummary";

const OK = { state: "ok", isWaiting: false, hasOpenAlarm: false, advisories: [] };
const WARN = { ...OK, state: "warn" };
const ALARM = { ...OK, state: "alarm", hasOpenAlarm: true };
const RECOVERING = { ...WARN, hasOpenAlarm: true };
const NO_SIGNAL = { ...OK, state: "stale" };
const WAITING = { ...NO_SIGNAL, isWaiting: true };
const UNBOUND = { ...OK, state: "unbound" };
const LOSING_AIR = { ...OK, advisories: [{ type: "pressureLoss", kpaPerMinute: 5 }] };

it.each([
  ["All tires OK", "ok", [OK, UNBOUND]],
  ["No sensors assigned", "noSensors", [UNBOUND]],
  ["Waiting for sensors", "waiting", [OK, WAITING]],
  ["2 tires have no signal", "noSignal", [OK, NO_SIGNAL, NO_SIGNAL]],
  ["1 warning", "warn", [WARN, WAITING]],
  ["1 tire losing air", "warn", [OK, LOSING_AIR]],
  ["1 alarm", "alarm", [OK, RECOVERING]],
  ["1 alarm, 1 warning", "alarm", [NO_SIGNAL, WARN, ALARM]],
])('says "%s" at level %s', (headline, level, tires) => {
  expect(summarizeTires(tires)).toMatchObject({ headline, level });
});

it("does not count the advisory of a tire that is in alarm", () => {
  const tire = { ...ALARM, advisories: LOSING_AIR.advisories };
  expect(summarizeTires([tire]).headline).toBe("1 alarm");
});

it("counts the bound tires that are reporting", () => {
  const summary = summarizeTires([OK, ALARM, WAITING, NO_SIGNAL, UNBOUND]);
  expect(summary).toMatchObject({ reportingCount: 2, boundCount: 4 });
});
