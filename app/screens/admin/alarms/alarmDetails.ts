import { formatDateTime } from "@/domain/dateText";
import type { Alarm } from "@/domain/model";
import { joinDetails } from "@/domain/vehicleText";
import { getUserName } from "@/services/oversight/displayNames";

/** Returns the lines that name the driver of `alarm` and what has happened since it was raised. */
export function listAlarmDetails(
  alarm: Alarm,
  userNames: ReadonlyMap<string, string>,
  now: number,
): string[] {
  const { driverId, ackAt, endedAt, clearedAt, resolvedBy } = alarm;
  const formatEvent = (label: string, time: string): string =>
    joinDetails(label, formatDateTime(time, now));
  const details = [
    joinDetails("Driver", getUserName(userNames, driverId)),
    ackAt ? formatEvent("Acknowledged", ackAt) : "Not acknowledged",
  ];
  if (endedAt) details.push(formatEvent("Uncoupled", endedAt));
  if (clearedAt) {
    const label = resolvedBy
      ? `Marked repaired by ${getUserName(userNames, resolvedBy)}`
      : "Back in range";
    details.push(formatEvent(label, clearedAt));
  }
  return details;
}
