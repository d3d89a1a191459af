import { z } from "zod";
import { ALARM_REASONS, alarmReasonSchema, alarmSchema, readingSchema } from "./model";
import type { Alarm, AlarmReason, Reading } from "./model";
import type { Tire } from "./tires";
import { COMPARISON_EPSILON, isStale, listAlarmReasons } from "./tireState";

const CLEAR_PACKET_COUNT = 3;
const ESCALATION_PRESSURE_RATIO = 0.1;
const ESCALATION_MIN_DROP_KPA = 7;
const ESCALATION_TEMPERATURE_C = 10;

export const alarmProgressSchema = z.object({
  record: alarmSchema,
  /** The sensor's latest reading. */
  reading: readingSchema,
  /** Every condition that the alarm has met. */
  pastReasons: z.array(alarmReasonSchema),
  /** The values when the alarm was last raised or escalated, and the highest pressure since. */
  baseline: z.object({ kpa: z.number(), tempC: z.number(), peakKpa: z.number() }),
});
/** The part of an open alarm that survives a restart. */
export type AlarmProgress = z.infer<typeof alarmProgressSchema>;

export interface OpenAlarm extends AlarmProgress {
  tire: Tire;
  normalPacketCount: number;
}

export interface AlarmStep {
  transition: "escalated" | "continued" | "recovering" | "cleared";
  alarm: OpenAlarm;
}

/** Returns the measurement that `reason` refers to: °C for "temp", otherwise kPa. */
function getAlarmValue(reason: AlarmReason, reading: Reading): number {
  return reason === "temp" ? reading.tempC : reading.kpa;
}

function createBaseline({ kpa, tempC }: Reading): OpenAlarm["baseline"] {
  return { kpa, tempC, peakKpa: kpa };
}

/** Opens an alarm for `reading`, or returns null if it meets no alarm condition. */
export function raiseAlarm(
  tire: Tire,
  reading: Reading,
  createIdentity: () => Pick<Alarm, "id" | "couplingId" | "driverId" | "raisedAt">,
): OpenAlarm | null {
  const reasons = listAlarmReasons(reading, tire.limits);
  const [reason] = reasons;
  if (!reason) return null;
  const record: Alarm = {
    ...createIdentity(),
    vehicleId: tire.vehicleId,
    position: tire.position,
    reason,
    value: getAlarmValue(reason, reading),
    ackAt: null,
    clearedAt: null,
    endedAt: null,
    resolvedBy: null,
  };
  const baseline = createBaseline(reading);
  return { record, reading, tire, baseline, pastReasons: reasons, normalPacketCount: 0 };
}

function hasWorsened(alarm: OpenAlarm, reason: AlarmReason, reading: Reading): boolean {
  if (!alarm.pastReasons.includes(reason)) return true;
  const { kpa, tempC, peakKpa } = alarm.baseline;
  if (reason === "temp") return reachesThreshold(reading.tempC - tempC, ESCALATION_TEMPERATURE_C);
  if (reason === "high") {
    return reachesThreshold(reading.kpa - kpa, kpa * ESCALATION_PRESSURE_RATIO);
  }
  const thresholdKpa = Math.max(peakKpa * ESCALATION_PRESSURE_RATIO, ESCALATION_MIN_DROP_KPA);
  return reachesThreshold(peakKpa - reading.kpa, thresholdKpa);
}

function reachesThreshold(change: number, threshold: number): boolean {
  return change >= threshold - COMPARISON_EPSILON;
}

/** Applies the next `reading` to an open `alarm`. `timestamp` becomes `clearedAt` if it clears. */
export function reduceAlarm(alarm: OpenAlarm, reading: Reading, timestamp: string): AlarmStep {
  const reasons = listAlarmReasons(reading, alarm.tire.limits);
  const baseline = { ...alarm.baseline, peakKpa: Math.max(alarm.baseline.peakKpa, reading.kpa) };
  const updatedAlarm = { ...alarm, reading, baseline };
  if (reasons.length === 0) return countNormalPacket(updatedAlarm, timestamp);

  const reason = reasons.find((candidate) => hasWorsened(alarm, candidate, reading));
  if (!reason) return { transition: "continued", alarm: { ...updatedAlarm, normalPacketCount: 0 } };
  return {
    transition: "escalated",
    alarm: {
      ...updatedAlarm,
      record: { ...alarm.record, reason, value: getAlarmValue(reason, reading), ackAt: null },
      pastReasons: [...new Set([...alarm.pastReasons, ...reasons])],
      baseline: createBaseline(reading),
      normalPacketCount: 0,
    },
  };
}

function countNormalPacket(alarm: OpenAlarm, timestamp: string): AlarmStep {
  const normalPacketCount = alarm.normalPacketCount + 1;
  if (normalPacketCount < CLEAR_PACKET_COUNT) {
    return { transition: "recovering", alarm: { ...alarm, normalPacketCount } };
  }
  const record = { ...alarm.record, clearedAt: timestamp };
  return { transition: "cleared", alarm: { ...alarm, record, normalPacketCount } };
}

/** Returns the reason that the latest reading supports, or null if it is back in range. */
export function getCurrentReason({ record, reading, tire }: OpenAlarm): AlarmReason | null {
  const reasons = listAlarmReasons(reading, tire.limits);
  return reasons.includes(record.reason) ? record.reason : (reasons[0] ?? null);
}

/** An open alarm is silent once it is acknowledged, and while its sensor is stale. */
export function shouldSoundAlarm({ record, reading }: OpenAlarm, now: number): boolean {
  return !record.ackAt && !isStale(reading.at, now);
}

/** Returns a sort key, lowest for the worst alarm: the reason's rank, then the limit's margin. */
function getSeverityKey({ reading, tire: { limits } }: OpenAlarm): [number, number] {
  const [reason] = listAlarmReasons(reading, limits);
  if (!reason) return [ALARM_REASONS.length, 0];
  const rank = ALARM_REASONS.indexOf(reason);
  if (reason === "temp") return [rank, limits.highTempC - reading.tempC];
  if (reason === "high") return [rank, limits.highKpa - reading.kpa];
  return [rank, reading.kpa / limits.lowKpa];
}

/** Orders alarms from the worst to the mildest. */
export function compareSeverity(first: OpenAlarm, second: OpenAlarm): number {
  const [firstRank, firstMargin] = getSeverityKey(first);
  const [secondRank, secondMargin] = getSeverityKey(second);
  return firstRank - secondRank || firstMargin - secondMargin;
}
