import type { Alarm } from "./model";

/** An "unresolved" alarm was still open when its unit was uncoupled or released. */
export type AlarmStatus = "active" | "unresolved" | "cleared";

export function getAlarmStatus(alarm: Pick<Alarm, "clearedAt" | "endedAt">): AlarmStatus {
  if (alarm.clearedAt) return "cleared";
  return alarm.endedAt ? "unresolved" : "active";
}
