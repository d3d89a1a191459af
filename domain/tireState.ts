import type { AlarmReason, Limits, Reading, SensorPacket, TireState } from "./model";

export const STALE_TIMEOUT_MS = 10 * 60_000;
export const HISTORY_DURATION_MS = 30 * 60_000;

/** Absorbs floating-point error, so that a value exactly at a computed threshold reaches it. */
export const COMPARISON_EPSILON = 1e-9;

const WARN_MARGIN_RATIO = 0.05;

export type TireStatus = Pick<TireState, "state" | "reason">;

export function isStale(lastPacketTime: number, now: number): boolean {
  return now - lastPacketTime >= STALE_TIMEOUT_MS;
}

/** Returns every alarm condition that `packet` meets, the most severe first. */
export function listAlarmReasons(packet: SensorPacket, limits: Limits): AlarmReason[] {
  const reasons: AlarmReason[] = [];
  if (packet.leakFlag) reasons.push("leak");
  if (packet.kpa < limits.lowKpa) reasons.push("low");
  if (packet.tempC > limits.highTempC) reasons.push("temp");
  if (packet.kpa > limits.highKpa) reasons.push("high");
  return reasons;
}

function isNearLimit(kpa: number, limitKpa: number): boolean {
  return Math.abs(kpa - limitKpa) <= limitKpa * WARN_MARGIN_RATIO + COMPARISON_EPSILON;
}

/** Returns the status of a bound tire from its latest `reading`, which is null before the first. */
export function evaluateTireState(
  reading: Reading | null,
  limits: Limits,
  now: number,
): TireStatus {
  if (!reading || isStale(reading.at, now)) return { state: "stale", reason: "noSignal" };
  const [alarmReason] = listAlarmReasons(reading, limits);
  if (alarmReason) return { state: "alarm", reason: alarmReason };
  if (isNearLimit(reading.kpa, limits.lowKpa)) return { state: "warn", reason: "low" };
  if (isNearLimit(reading.kpa, limits.highKpa)) return { state: "warn", reason: "high" };
  return { state: "ok", reason: null };
}
