import type { Alarm } from "@/domain/model";
import { countItems, formatLimitedCount, type LimitedCount } from "./limitedCount";

/** The number of newest alarms of each open status that the badges are counted from. */
export const BADGE_ALARM_LIMIT = 200;

export interface OpenAlarmCounts {
  active: LimitedCount;
  unresolved: LimitedCount;
  total: LimitedCount;
  /** These are lower bounds unless `total` is exact. */
  countsByVehicleId: ReadonlyMap<string, number>;
}

export function countOpenAlarms(
  activeAlarms: readonly Alarm[],
  unresolvedAlarms: readonly Alarm[],
): OpenAlarmCounts {
  const active = countItems(activeAlarms, BADGE_ALARM_LIMIT);
  const unresolved = countItems(unresolvedAlarms, BADGE_ALARM_LIMIT);
  // The two queries update separately, so an alarm that has just ended can be in both.
  const alarms = new Map([...activeAlarms, ...unresolvedAlarms].map((alarm) => [alarm.id, alarm]));
  const countsByVehicleId = new Map<string, number>();
  for (const { vehicleId } of alarms.values()) {
    countsByVehicleId.set(vehicleId, (countsByVehicleId.get(vehicleId) ?? 0) + 1);
  }
  const total = { count: alarms.size, isExact: active.isExact && unresolved.isExact };
  return { active, unresolved, total, countsByVehicleId };
}

/** Returns the badge label of `vehicleId`, or undefined if `counts` has no alarm on it. */
export function formatVehicleAlarmCount(
  counts: OpenAlarmCounts,
  vehicleId: string,
): string | undefined {
  const count = counts.countsByVehicleId.get(vehicleId);
  return count ? formatLimitedCount({ count, isExact: counts.total.isExact }, "alarm") : undefined;
}
