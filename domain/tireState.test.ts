import { createReading, LIMITS } from "@/tests/support/tireValues";
import { evaluateTireState, listAlarmReasons } from "./tireState";

it.each([
  [{ kpa: 0 }, "alarm", "low"],
  [{ kpa: 619.9 }, "alarm", "low"],
  [{ kpa: 620 }, "warn", "low"],
  [{ kpa: 651 }, "warn", "low"],
  [{ kpa: 651.1 }, "ok", null],
  [{ kpa: 788.4 }, "ok", null],
  [{ kpa: 788.5 }, "warn", "high"],
  [{ kpa: 830 }, "warn", "high"],
  [{ kpa: 830.1 }, "alarm", "high"],
  [{ tempC: 75 }, "ok", null],
  [{ tempC: 76 }, "alarm", "temp"],
  [{ leakFlag: true }, "alarm", "leak"],
])("evaluates %j as %s with reason %s", (values, state, reason) => {
  expect(evaluateTireState(createReading(values), LIMITS, 0)).toEqual({ state, reason });
});

it("includes a warn boundary that floating-point arithmetic cannot represent", () => {
  const limits = { ...LIMITS, lowKpa: 602 };
  expect(evaluateTireState(createReading({ kpa: 632.1 }), limits, 0).state).toBe("warn");
});

it("is stale before the first packet", () => {
  expect(evaluateTireState(null, LIMITS, 0)).toEqual({ state: "stale", reason: "noSignal" });
});

it.each([
  [599_999, "alarm"],
  [600_000, "stale"],
])("evaluates a low reading aged %i ms as %s", (now, state) => {
  expect(evaluateTireState(createReading({ kpa: 590 }), LIMITS, now).state).toBe(state);
});

it.each([
  [{ leakFlag: true, kpa: 590, tempC: 90 }, ["leak", "low", "temp"]],
  [{ kpa: 900, tempC: 90 }, ["temp", "high"]],
])("orders the reasons of %j as %j", (values, reasons) => {
  expect(listAlarmReasons(createReading(values), LIMITS)).toEqual(reasons);
});
