import { formatUnitRole } from "./couplings";
import { formatPressure, formatTemperature } from "./measurements";
import type { Alarm, AlarmReason, DisplayUnits } from "./model";
import { formatPosition } from "./positions";
import type { Tire } from "./tires";

export const ALARM_TITLES: Record<AlarmReason, string> = {
  leak: "Leak detected",
  low: "Low pressure",
  temp: "High temperature",
  high: "High pressure",
};

/** Formats `tire` as "Trailer 1, axle 2, left outer". */
export function formatTireLocation(tire: Pick<Tire, "unitIndex" | "position">): string {
  return `${formatUnitRole(tire.unitIndex)}, ${formatPosition(tire.position).toLowerCase()}`;
}

export function formatAlarmValue(
  alarm: Pick<Alarm, "reason" | "value">,
  units: DisplayUnits,
): string {
  if (alarm.reason === "temp") return formatTemperature(alarm.value, units.tempUnit);
  return formatPressure(alarm.value, units.pressureUnit);
}
