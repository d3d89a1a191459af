import { formatAlarmStatus } from "@/domain/alarmStatus";
import { ALARM_TITLES } from "@/domain/alarmText";
import { formatPressureValue, formatTemperatureValue } from "@/domain/measurements";
import type { Alarm, DisplayUnits, User, Vehicle } from "@/domain/model";
import { formatCsv } from "./csvText";

const HEADER = [
  "Unit number",
  "Tire",
  "Reason",
  "Value",
  "Value unit",
  "Driver",
  "Status",
  "Raised (UTC)",
  "Acknowledged (UTC)",
  "Uncoupled (UTC)",
  "Cleared (UTC)",
];

interface AlarmExportContext {
  /** Includes deleted vehicles, because their alarms remain. */
  vehicles: readonly Pick<Vehicle, "id" | "unitNumber">[];
  users: readonly Pick<User, "id" | "displayName">[];
  displayUnits: DisplayUnits;
}

/** Formats `alarms` in the given order. A vehicle or driver that `context` lacks appears by ID. */
export function formatAlarmsCsv(alarms: readonly Alarm[], context: AlarmExportContext): string {
  const unitNumbers = new Map(context.vehicles.map(({ id, unitNumber }) => [id, unitNumber]));
  const driverNames = new Map(context.users.map(({ id, displayName }) => [id, displayName]));
  const rows = alarms.map((alarm) => [
    unitNumbers.get(alarm.vehicleId) ?? alarm.vehicleId,
    alarm.position,
    ALARM_TITLES[alarm.reason],
    ...createValueCells(alarm, context.displayUnits),
    driverNames.get(alarm.driverId) ?? alarm.driverId,
    formatAlarmStatus(alarm),
    ...[alarm.raisedAt, alarm.ackAt, alarm.endedAt, alarm.clearedAt].map(formatTimeCell),
  ]);
  return formatCsv([HEADER, ...rows]);
}

function createValueCells({ reason, value }: Alarm, units: DisplayUnits): [number, string] {
  return reason === "temp"
    ? [Number(formatTemperatureValue(value, units.tempUnit)), `°${units.tempUnit}`]
    : [Number(formatPressureValue(value, units.pressureUnit)), units.pressureUnit];
}

/** Formats a UTC `isoTime` as "2026-03-01 14:05:09", which spreadsheets parse as a date. */
function formatTimeCell(isoTime: string | null): string {
  return isoTime ? isoTime.replace("T", " ").replace(/(\.\d+)?Z$/, "") : "";
}
