import { buildAlarm, buildCoupling } from "@/tests/support/emulator/records";
import { countOpenAlarms, formatVehicleAlarmCount } from "./alarmCounts";

function buildAlarms(count, tractorId) {
  return Array.from({ length: count }, () => buildAlarm(buildCoupling("driver", { tractorId })));
}

test("adds a vehicle's active and unresolved alarms", () => {
  const counts = countOpenAlarms(buildAlarms(2, "t-1"), buildAlarms(1, "t-1"));
  expect(formatVehicleAlarmCount(counts, "t-1")).toBe("3 alarms");
});

test("has no label for a vehicle without alarms", () => {
  expect(
    formatVehicleAlarmCount(countOpenAlarms(buildAlarms(1, "t-1"), []), "t-2"),
  ).toBeUndefined();
});

test("counts an alarm that both queries hold once", () => {
  const alarms = buildAlarms(1, "t-1");
  expect(countOpenAlarms(alarms, alarms).total).toEqual({ count: 1, isExact: true });
});

test("is exact while each query is under its limit", () => {
  const counts = countOpenAlarms(buildAlarms(199, "t-1"), buildAlarms(199, "t-2"));
  expect(counts.total).toEqual({ count: 398, isExact: true });
});

test("marks every vehicle's count as a lower bound when a query reaches its limit", () => {
  const counts = countOpenAlarms(buildAlarms(1, "t-1"), buildAlarms(200, "t-2"));
  expect(formatVehicleAlarmCount(counts, "t-1")).toBe("1+ alarms");
});
