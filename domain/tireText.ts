import type { Advisory, AdvisoryType } from "./advisories/advisory";
import { estimateMinutesToLowLimit } from "./advisories/estimateMinutesToLowLimit";
import { ALARM_TITLES } from "./alarmText";
import { formatDuration } from "./dateText";
import { convertFromCelsius, formatPressure, formatTemperature } from "./measurements";
import type { DisplayUnits, PressureUnit, Reading, TempUnit } from "./model";
import type { TireSnapshot } from "./tires";

/** Smaller changes are within a sensor's noise and step size. */
const MIN_TREND_KPA = 7;

export const ADVISORY_TITLES: Record<AdvisoryType, string> = {
  pressureLoss: "Losing air",
  wheelOverTemperature: "Running hot",
  dualMismatch: "Uneven pair",
  lowBattery: "Low battery",
};

export function formatTireStatus({ state, reason, isWaiting }: TireSnapshot): string {
  if (state === "unbound") return "No sensor";
  if (reason === null) return "OK";
  if (reason === "noSignal") return isWaiting ? "Waiting" : "No signal";
  return state === "warn" ? `Near ${reason}` : ALARM_TITLES[reason];
}

export function formatHotTireHint(reading: Reading, tempUnit: TempUnit): string {
  return `${formatTemperature(reading.tempC, tempUnit)} · Do not let air out of a hot tire`;
}

/**
 * Describes `readings` as "Down 17 psi in 14 min", or returns null for fewer than two. A drop is
 * measured from the peak, so that an earlier warm-up does not hide it.
 */
export function formatPressureTrend(
  readings: readonly Reading[],
  unit: PressureUnit,
): string | null {
  const first = readings[0];
  const last = readings.at(-1);
  if (!first || !last || first === last) return null;
  const peak = readings.reduce((highest, reading) =>
    reading.kpa >= highest.kpa ? reading : highest,
  );
  const start = peak.kpa - last.kpa >= MIN_TREND_KPA ? peak : first;
  const changeKpa = last.kpa - start.kpa;
  const duration = formatDuration(last.at - start.at);
  if (Math.abs(changeKpa) < MIN_TREND_KPA) return `Steady for ${duration}`;
  return `${changeKpa > 0 ? "Up" : "Down"} ${formatPressure(Math.abs(changeKpa), unit)} in ${duration}`;
}

function explainPressureLoss(
  kpaPerMinute: number,
  { reading, limits }: TireSnapshot,
  unit: PressureUnit,
): string {
  const rate = `About ${formatPressure(kpaPerMinute * 60, unit)} an hour.`;
  const minutes = reading && estimateMinutesToLowLimit(reading.kpa, limits.lowKpa, kpaPerMinute);
  if (!minutes) return rate;
  return `${rate} It will reach the low limit in about ${formatDuration(minutes * 60_000)}.`;
}

/** Explains `advisory` of `tire` in one or two sentences. */
export function explainAdvisory(
  advisory: Advisory,
  tire: TireSnapshot,
  { pressureUnit, tempUnit }: DisplayUnits,
): string {
  switch (advisory.type) {
    case "pressureLoss":
      return explainPressureLoss(advisory.kpaPerMinute, tire, pressureUnit);
    case "wheelOverTemperature": {
      const excess =
        convertFromCelsius(advisory.excessC, tempUnit) - convertFromCelsius(0, tempUnit);
      return `This wheel is ${Math.round(excess)} °${tempUnit} hotter than the rest. Check for a dragging brake or a bad bearing.`;
    }
    case "dualMismatch":
      return `This tire is ${formatPressure(advisory.differenceKpa, pressureUnit)} lower than the one beside it, which wears both.`;
    case "lowBattery":
      return `The sensor's battery is at ${advisory.batteryPct}%. Ask your fleet admin to replace it.`;
  }
}
