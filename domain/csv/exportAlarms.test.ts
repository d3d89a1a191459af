import Papa from "papaparse";
import { formatAlarmsCsv } from "./exportAlarms";

const LATER_TIME = "2026-03-01T16:00:00.000Z";
const alarm = {
  id: "alarm-1",
  couplingId: "coupling-1",
  driverId: "driver-1",
  vehicleId: "vehicle-1",
  position: "A2-L-O",
  reason: "low",
  value: 590,
  raisedAt: "2026-03-01T14:05:09.120Z",
  ackAt: "2026-03-01T14:05:30.000Z",
  clearedAt: null,
  endedAt: null,
  resolvedBy: null,
};
const context = {
  vehicles: [{ id: "vehicle-1", unitNumber: "T-101" }],
  users: [
    { id: "driver-1", displayName: "José Núñez" },
    { id: "driver-2", displayName: "=1+1" },
  ],
  displayUnits: { pressureUnit: "psi", tempUnit: "F" },
};

function exportAlarm(overrides) {
  const text = formatAlarmsCsv([{ ...alarm, ...overrides }], context);
  return Papa.parse(text, { header: true }).data[0];
}

it("writes every column of an alarm", () => {
  expect(exportAlarm({})).toEqual({
    "Unit number": "T-101",
    Tire: "A2-L-O",
    Reason: "Low pressure",
    Value: "86",
    "Value unit": "psi",
    Driver: "José Núñez",
    Status: "Active",
    "Raised (UTC)": "2026-03-01 14:05:09",
    "Acknowledged (UTC)": "2026-03-01 14:05:30",
    "Uncoupled (UTC)": "",
    "Cleared (UTC)": "",
  });
});

it("converts a temperature alarm's value to the temperature unit", () => {
  expect(exportAlarm({ reason: "temp", value: 80 })).toMatchObject({
    Value: "176",
    "Value unit": "°F",
  });
});

it.each([
  ["Unresolved", { endedAt: LATER_TIME }],
  ["Cleared", { clearedAt: LATER_TIME }],
  ["Repaired", { endedAt: LATER_TIME, clearedAt: LATER_TIME, resolvedBy: "admin-1" }],
])("writes the status %s", (expected, overrides) => {
  expect(exportAlarm(overrides).Status).toBe(expected);
});

it("escapes a driver name that is a formula", () => {
  expect(exportAlarm({ driverId: "driver-2" }).Driver).toBe("'=1+1");
});

it("falls back to the ID of an unknown driver", () => {
  expect(exportAlarm({ driverId: "driver-9" }).Driver).toBe("driver-9");
});
