import { evaluatePreTrip, listTireFindings, listTiresWithFindings } from "./preTrip";

const OK_TIRE = {
  state: "ok",
  reason: null,
  isWaiting: false,
  hasOpenAlarm: false,
  advisories: [],
};
const LOW_TIRE = { ...OK_TIRE, state: "alarm", reason: "low", hasOpenAlarm: true };
const STALE_TIRE = { ...OK_TIRE, state: "stale", reason: "noSignal" };
const WAITING_TIRE = { ...STALE_TIRE, isWaiting: true };
const UNBOUND_TIRE = { ...OK_TIRE, state: "unbound" };

test.each([
  ["a normal tire", OK_TIRE, []],
  ["a tire before its first packet", WAITING_TIRE, []],
  ["a low tire", LOW_TIRE, ["Low pressure"]],
  ["a high tire", { ...LOW_TIRE, reason: "high" }, ["High pressure"]],
  ["a tire near its low limit", { ...OK_TIRE, state: "warn", reason: "low" }, ["Near low"]],
  ["a stale tire", STALE_TIRE, ["No signal"]],
  ["an unbound tire", UNBOUND_TIRE, ["No sensor"]],
  ["a normal tire with an open alarm", { ...OK_TIRE, hasOpenAlarm: true }, ["Alarm still open"]],
  [
    "a normal tire with an advisory",
    { ...OK_TIRE, advisories: [{ type: "pressureLoss" }] },
    ["Losing air"],
  ],
  [
    "a low tire with an advisory",
    { ...LOW_TIRE, advisories: [{ type: "dualMismatch" }] },
    ["Low pressure", "Uneven pair"],
  ],
])("lists the findings of %s", (_name, tire, expectedFindings) => {
  expect(listTireFindings(tire)).toEqual(expectedFindings);
});

test("lists an open alarm before other findings", () => {
  expect(listTiresWithFindings([UNBOUND_TIRE, OK_TIRE, LOW_TIRE])).toEqual([
    LOW_TIRE,
    UNBOUND_TIRE,
  ]);
});

test("is ready when every tire is normal", () => {
  expect(evaluatePreTrip([OK_TIRE, OK_TIRE], 0).status).toBe("ready");
});

test("keeps checking while a tire has not reported", () => {
  expect(evaluatePreTrip([OK_TIRE, WAITING_TIRE], 0).status).toBe("checking");
});

test("reports a problem before every tire has reported", () => {
  expect(evaluatePreTrip([LOW_TIRE, WAITING_TIRE], 0)).toEqual({
    status: "attention",
    problemCount: 1,
    waitingCount: 1,
  });
});

test("is not ready while an alert check fails", () => {
  expect(evaluatePreTrip([OK_TIRE], 1).status).toBe("attention");
});
