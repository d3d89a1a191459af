import assert from "node:assert/strict";

/** Returns the reasons of the sensor's last three packets, including the one that cleared. */
function listLastReasons(trace, clearing) {
  const isSensorPacket = (event) => event.type === "packet" && event.sensorId === clearing.sensorId;
  const startIndex = trace.findIndex(({ alarms }) =>
    alarms.some(({ id }) => id === clearing.alarmId),
  );
  const clearingIndex = trace.indexOf(clearing);
  const earlierPackets = trace.slice(startIndex, clearingIndex).filter(isSensorPacket).slice(-2);
  // A packet is recorded after the events that it causes.
  const lastPacket = trace.slice(clearingIndex).find(isSensorPacket);
  assert.equal(lastPacket?.time, clearing.time, `Alarm ${clearing.alarmId} cleared with no packet`);
  return [...earlierPackets, lastPacket].map((packet) => packet.reason);
}

export function assertClearedByNormalPackets(app) {
  const clearings = app.listEvents("cleared");
  for (const clearing of clearings) {
    assert.deepEqual(listLastReasons(app.trace, clearing), [null, null, null]);
  }
  for (const { id } of app.listServerAlarms().filter((alarm) => alarm.clearedAt)) {
    const hasCleared = clearings.some(({ alarmId }) => alarmId === id);
    assert.ok(hasCleared, `Alarm ${id} has clearedAt on the server but never cleared on the phone`);
  }
}
