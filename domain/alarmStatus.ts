import type { Alarm } from "./model";

/** An "unresolved" alarm was still open when its unit was uncoupled or released. */
export type AlarmStatus = "active" | "unresolved" | "cleared";

export function getAlarmStatus(alarm: Pick<Alarm, "clearedAt" | "endedAt">): AlarmStatus {
  if (alarm.clearedAt) return "cleared";
  return alarm.endedAt ? "unresolved" : "active";
}

export const ALARM_STATUS_LABELS: Record<AlarmStatus, string> = {
  active: "Active",
  unresolved: "Unresolved",
  cleared: "Cleared",
};

/** Returns the label of the status of `alarm`, or "Repaired" if an admin cleared it. */
export function formatAlarmStatus(alarm: Alarm): string {
  return alarm.resolvedBy ? "Repaired" : ALARM_STATUS_LABELS[getAlarmStatus(alarm)];
}
