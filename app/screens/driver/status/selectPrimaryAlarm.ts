import type { OpenAlarm } from "@/domain/alarmLifecycle";

/** Returns the worst unacknowledged one of `alarms` or, if all are acknowledged, the worst. */
export function selectPrimaryAlarm(alarms: readonly OpenAlarm[]): OpenAlarm | undefined {
  return alarms.find(({ record }) => !record.ackAt) ?? alarms[0];
}
