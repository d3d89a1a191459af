import type { PressureUnit, TempUnit } from "./model";

const UNITS_PER_KPA: Record<PressureUnit, number> = { psi: 0.145038, kPa: 1, bar: 0.01 };
const DECIMAL_PATTERN = /^-?(\d+([.,]\d*)?|[.,]\d+)$/;

export function convertFromKpa(kpa: number, unit: PressureUnit): number {
  return kpa * UNITS_PER_KPA[unit];
}

export function convertToKpa(pressure: number, unit: PressureUnit): number {
  return pressure / UNITS_PER_KPA[unit];
}

export function convertFromCelsius(tempC: number, unit: TempUnit): number {
  return unit === "F" ? (tempC * 9) / 5 + 32 : tempC;
}

export function convertToCelsius(temperature: number, unit: TempUnit): number {
  return unit === "F" ? ((temperature - 32) * 5) / 9 : temperature;
}

/** Formats `kpa` without the unit name: one decimal place in bar, otherwise a whole number. */
export function formatPressureValue(kpa: number, unit: PressureUnit): string {
  // Rounding precedes the division because (6.55).toFixed(1) is "6.5".
  if (unit === "bar") return (Math.round(kpa / 10) / 10).toFixed(1);
  return String(Math.round(convertFromKpa(kpa, unit)));
}

export function formatPressure(kpa: number, unit: PressureUnit): string {
  return `${formatPressureValue(kpa, unit)} ${unit}`;
}

/** Formats `tempC` as a whole number without the unit name. */
export function formatTemperatureValue(tempC: number, unit: TempUnit): string {
  return String(Math.round(convertFromCelsius(tempC, unit)));
}

export function formatTemperature(tempC: number, unit: TempUnit): string {
  return `${formatTemperatureValue(tempC, unit)} °${unit}`;
}

/** Parses `text` with a decimal point or comma. Returns null if it is not a plain number. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(",", ".")) : null;
}
