import fc from "fast-check";
import { POSITIONS, SENSOR_IDS, VEHICLE_IDS } from "./fleet";

// Each `reason` is a literal, so that no oracle classifies a packet with the code under test.
const NORMAL_PACKETS = [
  { reason: null, values: { kpa: 700 } },
  { reason: null, values: { kpa: 620 } },
  { reason: null, values: { kpa: 830, tempC: 75 } },
];
const ABNORMAL_PACKETS = [
  { reason: "low", values: { kpa: 619.9 } },
  { reason: "low", values: { kpa: 0 } },
  { reason: "high", values: { kpa: 830.1 } },
  { reason: "temp", values: { tempC: 76 } },
  { reason: "leak", values: { leakFlag: true } },
];

const sensorId = fc.oneof(fc.constant(SENSOR_IDS[0]), fc.constantFrom(...SENSOR_IDS));
const vehicleId = fc.constantFrom(...VEHICLE_IDS);
const position = fc.constantFrom(...POSITIONS);

function defineStep(weight, type, fields = {}) {
  const arbitrary = fc.record({ type: fc.constant(type), ...fields }, { noNullPrototype: true });
  return { weight, arbitrary };
}

const step = fc.oneof(
  defineStep(10, "emitPackets", {
    sensorId,
    packet: fc.constantFrom(...ABNORMAL_PACKETS),
    packetCount: fc.constant(1),
  }),
  defineStep(8, "emitPackets", {
    sensorId,
    packet: fc.constantFrom(...NORMAL_PACKETS),
    packetCount: fc.integer({ min: 1, max: 3 }),
  }),
  defineStep(8, "advanceTime", {
    durationMs: fc.constantFrom(1000, 3000, 11_000, 35_000, 61_000, 601_000),
  }),
  defineStep(4, "acknowledgeAlarms"),
  defineStep(4, "rotateSensors", { vehicleId, fromPosition: position, toPosition: position }),
  defineStep(4, "coupleUnits", { trailerIds: fc.shuffledSubarray(VEHICLE_IDS.slice(1)) }),
  defineStep(1, "uncoupleUnits"),
  defineStep(1, "releaseCoupling"),
  defineStep(1, "toggleCompetingCoupling"),
  defineStep(2, "rebindSensor", { sensorId, vehicleId, position }),
  defineStep(2, "setForeground", { isForeground: fc.boolean() }),
  defineStep(2, "shiftClock", { offsetMs: fc.constantFrom(-86_400_000, -5000, 5000, 3_600_000) }),
  defineStep(3, "setOnline", { isOnline: fc.boolean() }),
  defineStep(3, "setLinkFault", {
    fault: fc.constantFrom("none", "none", "unresponsive", "replyLoss"),
  }),
  defineStep(2, "setStorageFault", {
    storageFault: fc.constantFrom("none", "none", "none", "full", "unreadable"),
  }),
  defineStep(1, "signOut"),
  defineStep(4, "signIn"),
  defineStep(3, "restartApp", { downtimeMs: fc.constantFrom(0, 0, 20_000, 700_000) }),
);

export const stepSequence = fc.array(step, { maxLength: 60, size: "max" });
