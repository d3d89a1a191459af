import assert from "node:assert/strict";

const ANNOUNCEMENT_TIMEOUT_MS = 30_000;
const UNIT_NAMES = ["Tractor", "Trailer one", "Trailer two"];
const POSITION_NAMES = {
  "A1-L": "axle one, left",
  "A1-R": "axle one, right",
  "A2-L": "axle two, left",
  "A2-R": "axle two, right",
};

function findAlarm(event, alarmId) {
  return event.alarms.find((alarm) => alarm.id === alarmId);
}

function isSpoken(event, alarm) {
  if (event.type !== "speech" || event.text.endsWith("losing air")) return false;
  const { unitIndex, position } = event.tires.find((tire) => tire.sensorId === alarm.sensorId);
  const location = `${UNIT_NAMES[unitIndex]}, ${POSITION_NAMES[position]}:`;
  return event.text.startsWith(location) || event.text.endsWith("more tires");
}

/** Returns the index of the event at which `alarmId` first met the condition of `packet`. */
function findOnsetIndex(trace, alarmId, packet) {
  return trace.findIndex((event) => {
    const alarm = findAlarm(event, alarmId);
    const isSameCondition = event.sensorId === packet.sensorId && event.reason === packet.reason;
    return alarm && (isSameCondition || alarm.reason === packet.reason);
  });
}

/**
 * Returns the event that ended the wait for the voice line of `alarmId`: the line itself, a tap that
 * acknowledged it, or the end of the alarm or process. Returns undefined after the timeout.
 */
function findOutcome(trace, packetIndex, alarmId) {
  const packet = trace[packetIndex];
  const onsetIndex = findOnsetIndex(trace, alarmId, packet);
  return trace.find((event, index) => {
    if (index < onsetIndex || event.time > packet.time + ANNOUNCEMENT_TIMEOUT_MS) return false;
    const alarm = findAlarm(event, alarmId);
    if (!alarm || event.type === "kill") return index > packetIndex;
    if (event.type !== "acknowledgement") return isSpoken(event, alarm);
    return alarm.ackAt && !findAlarm(trace[index - 1], alarmId).ackAt;
  });
}

/** A stale tire has no audio, so the driver acknowledges its alarm from the banner alone. */
function hasGoneStale(trace, { id, sensorId }) {
  const isStale = (tire) => tire.sensorId === sensorId && tire.state === "stale";
  return trace.some((event) => findAlarm(event, id) && event.tires.some(isStale));
}

/** A tap may skip the voice line of one alarm only: the one whose tone it stops. */
function assertTapSkipsOnlySoundingAlarm({ activeAudio }, alarmIds) {
  const maxCount = activeAudio === "tone" ? 1 : 0;
  assert.ok(alarmIds.size <= maxCount, `A tap silenced unannounced alarms ${[...alarmIds]}`);
}

export function assertAbnormalPacketsAnnounced({ trace }) {
  const alarmIdsByTap = new Map();
  trace.forEach((event, index) => {
    if (event.type !== "packet" || event.reason === null) return;
    const description = `The "${event.reason}" packet of ${event.sensorId} at trace index ${index}`;
    const alarm = event.alarms.find(({ sensorId }) => sensorId === event.sensorId);
    assert.ok(alarm, `${description} has no open alarm`);
    const outcome = findOutcome(trace, index, alarm.id);
    assert.ok(outcome, `${description} was not announced`);
    if (outcome.type !== "acknowledgement") return;
    if (hasGoneStale(trace.slice(0, trace.indexOf(outcome)), alarm)) return;
    alarmIdsByTap.set(outcome, new Set(alarmIdsByTap.get(outcome)).add(alarm.id));
  });
  for (const [tap, alarmIds] of alarmIdsByTap) assertTapSkipsOnlySoundingAlarm(tap, alarmIds);
}
