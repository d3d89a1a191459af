import { getCurrentReason, type OpenAlarm } from "./alarmLifecycle";
import { ALARM_TITLES, formatTireLocation } from "./alarmText";
import { formatPressure, formatTemperatureValue } from "./measurements";
import type { AlarmReason, DisplayUnits, Reading } from "./model";
import { formatCount } from "./text";
import type { Tire } from "./tires";

const DIGIT_NAMES = ["zero", "one", "two", "three", "four", "five", "six"];
const TEMP_UNIT_NAMES = { F: "degrees Fahrenheit", C: "degrees Celsius" };

function formatSpokenLocation(tire: Tire): string {
  return formatTireLocation(tire).replace(/\d/g, (digit) => DIGIT_NAMES[Number(digit)] ?? digit);
}

function formatSpokenValue(reason: AlarmReason, reading: Reading, units: DisplayUnits): string {
  if (reason !== "temp") return formatPressure(reading.kpa, units.pressureUnit);
  return `${formatTemperatureValue(reading.tempC, units.tempUnit)} ${TEMP_UNIT_NAMES[units.tempUnit]}`;
}

/**
 * Formats the latest reading of `alarm`: "Tractor, axle one, left: low pressure, 86 psi".
 * A positive `otherCount` appends the number of further tires in alarm.
 */
export function formatAlarmLine(alarm: OpenAlarm, units: DisplayUnits, otherCount = 0): string {
  const reason = getCurrentReason(alarm);
  const condition = reason ? ALARM_TITLES[reason].toLowerCase() : "back in range";
  const value = formatSpokenValue(reason ?? alarm.record.reason, alarm.reading, units);
  const line = `${formatSpokenLocation(alarm.tire)}: ${condition}, ${value}`;
  return otherCount > 0 ? `${line}, and ${formatCount(otherCount, "more tire")}` : line;
}

export function formatPressureLossLine(tire: Tire): string {
  return `${formatSpokenLocation(tire)}: losing air`;
}
