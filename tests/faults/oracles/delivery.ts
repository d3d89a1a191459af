import assert from "node:assert/strict";

/** Returns the last stored version of each record in the `field` of an operation. */
function listStoredRecords(app, field) {
  const records = app.storedOperations.flatMap((operation) => operation[field] ?? []);
  return [...new Map(records.map((record) => [record.id, record])).values()];
}

function assertAlarmsDelivered(app) {
  for (const alarm of listStoredRecords(app, "alarm")) {
    const serverAlarm = app.server.alarms.get(alarm.id);
    assert.ok(serverAlarm, `Stored alarm ${alarm.id} is not on the server`);
    // A record that an admin's release has ended accepts no later version.
    if (alarm.clearedAt && !serverAlarm.endedAt && !app.hasLostState) {
      assert.deepEqual(serverAlarm, alarm);
    }
  }
}

function assertRotationsDelivered(app) {
  const refusals = app.listEvents("refusals").flatMap((event) => event.refusals);
  const refusedIds = new Set(refusals.flatMap(({ operation }) => operation.rotation?.id ?? []));
  for (const { id } of listStoredRecords(app, "rotation")) {
    const isAnswered = app.server.rotations.has(id) || refusedIds.has(id);
    assert.ok(isAnswered, `Stored rotation ${id} was neither saved nor reported as refused`);
  }
  if (app.hasLostState) return;
  assert.equal(app.server.rotations.size + refusedIds.size, app.listEvents("rotation").length);
}

/** The server has every alarm that the driver saw, and each active one in its latest version. */
function assertServerMatchesPhone(app) {
  const displayedIds = new Set(app.trace.flatMap(({ alarms }) => alarms.map(({ id }) => id)));
  for (const id of displayedIds) assert.ok(app.server.alarms.has(id), `Alarm ${id} was not sent`);
  for (const serverAlarm of app.listServerAlarms()) {
    if (serverAlarm.clearedAt || serverAlarm.endedAt) continue;
    const openAlarm = app.listOpenAlarms().find(({ id }) => id === serverAlarm.id);
    assert.deepEqual(serverAlarm, openAlarm);
  }
}

/** Only an abnormal packet after the record has ended gives an open alarm a second record. */
function assertNoDuplicateAlarms({ trace }) {
  trace.slice(1).forEach((event, previousIndex) => {
    for (const previous of trace[previousIndex].alarms) {
      const alarm = event.alarms.find(({ sensorId }) => sensorId === previous.sensorId);
      if (alarm?.vehicleId !== previous.vehicleId || alarm.id === previous.id) continue;
      const hasPacket = trace.some(({ type, time }) => type === "packet" && time === event.time);
      assert.ok(previous.endedAt && hasPacket, `Alarm ${alarm.id} duplicates ${previous.id}`);
    }
  });
}

export function assertRecordsDeliveredOnce(app) {
  assertAlarmsDelivered(app);
  assertRotationsDelivered(app);
  for (const { id } of listStoredRecords(app, "coupling")) {
    assert.ok(app.server.couplings.has(id), `Stored coupling ${id} is not on the server`);
  }
  const queueKeys = [...app.phone.storage.items.keys()].filter((key) => key.includes("/queue/"));
  assert.deepEqual(queueKeys, []);
  if (app.hasLostState) return;
  assertServerMatchesPhone(app);
  assertNoDuplicateAlarms(app);
}
