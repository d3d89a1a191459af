import { getAlarmStatus } from "./alarmStatus";

const TIMESTAMP = "2027-03-01T14:00:00.000Z";

it.each([
  ["active", { clearedAt: null, endedAt: null }],
  ["cleared", { clearedAt: TIMESTAMP, endedAt: null }],
  ["unresolved", { clearedAt: null, endedAt: TIMESTAMP }],
  ["cleared", { clearedAt: TIMESTAMP, endedAt: TIMESTAMP }],
])("returns %s for %j", (status, alarm) => {
  expect(getAlarmStatus(alarm)).toBe(status);
});
