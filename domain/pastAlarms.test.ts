import { listPastAlarms } from "./pastAlarms";

const OLDER_ALARM = { id: "older", raisedAt: "2027-03-01T14:00:00.000Z", clearedAt: null };
const NEWER_ALARM = { id: "newer", raisedAt: "2027-03-01T15:00:00.000Z", clearedAt: null };
const SOURCES = { serverAlarms: [OLDER_ALARM], queuedAlarms: [], openAlarms: [] };

it("lists server and queued alarms together, newest first", () => {
  const alarms = listPastAlarms({ ...SOURCES, queuedAlarms: [NEWER_ALARM] });
  expect(alarms.map((alarm) => alarm.id)).toEqual(["newer", "older"]);
});

it("prefers a queued record to the server's record of the same alarm", () => {
  const queuedAlarms = [{ ...OLDER_ALARM, clearedAt: "2027-03-01T14:05:00.000Z" }];
  const alarms = listPastAlarms({ ...SOURCES, queuedAlarms });
  expect(alarms.map((alarm) => alarm.clearedAt)).toEqual(["2027-03-01T14:05:00.000Z"]);
});

it("omits an open alarm", () => {
  expect(listPastAlarms({ ...SOURCES, openAlarms: [OLDER_ALARM] })).toEqual([]);
});
