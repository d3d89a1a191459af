import { PRESSURE_LIMIT_RANGE_KPA, TEMPERATURE_LIMIT_RANGE_C } from "./limits";
import {
  convertFromKpa,
  convertToCelsius,
  convertToKpa,
  formatTemperature,
  formatTemperatureValue,
  parseDecimal,
} from "./measurements";
import type { Limits, PressureUnit, TempUnit } from "./model";
import { MAX_UNIT_NUMBER_LENGTH } from "./unitNumbers";
import { isVinFormatValid, normalizeVin } from "./vin";

// Each validate function returns a message for the user, or null if its input is valid.

const MAX_MAKE_MODEL_LENGTH = 40;

const YEAR_RANGE = { min: 1900, max: 2100 };
const LOW_TO_COLD_RATIO = 0.9;
const HIGH_TO_COLD_RATIO = 1.25;
const COLD_PRESSURE_RANGE_KPA = {
  min: PRESSURE_LIMIT_RANGE_KPA.min / LOW_TO_COLD_RATIO,
  max: PRESSURE_LIMIT_RANGE_KPA.max / HIGH_TO_COLD_RATIO,
};
const THOUSANDS_SEPARATOR_PATTERN = /^1[,.'’\s](?=\d{3}(?:[.,]\d+)?$)/;

type PressureLimits = Pick<Limits, "lowKpa" | "highKpa">;

interface Range {
  min: number;
  max: number;
}

export function validateUnitNumber(text: string): string | null {
  if (text.trim() === "") return "Enter a unit number.";
  return validateLength(text, MAX_UNIT_NUMBER_LENGTH);
}

/** Blank `text` is valid. */
export function validateVin(text: string): string | null {
  if (text.trim() === "" || isVinFormatValid(normalizeVin(text))) return null;
  return "Enter 17 letters and digits. A VIN has no I, O or Q.";
}

/** Blank `text` is valid. */
export function validateMakeOrModel(text: string): string | null {
  return validateLength(text, MAX_MAKE_MODEL_LENGTH);
}

/** Blank `text` is valid. `parseDecimal` converts valid text to the stored year or null. */
export function validateYear(text: string): string | null {
  const year = parseDecimal(text);
  if (text.trim() === "" || (Number.isInteger(year) && isInRange(year, YEAR_RANGE))) return null;
  return `Enter a year from ${YEAR_RANGE.min} to ${YEAR_RANGE.max}.`;
}

/** Rounds to the stored resolution of 0.1 kPa or 0.1 °C, so that unit conversion is reversible. */
export function roundLimit(limit: number): number {
  return Math.round(limit * 10) / 10;
}

/** Converts `text` in `unit` to kPa without checking its range. Null if it is not a number. */
export function parsePressure(text: string, unit: PressureUnit): number | null {
  // "1,034" kPa can only mean 1034, because 1.034 kPa is far below every valid pressure.
  const pressure = parseDecimal(
    unit === "kPa" ? text.trim().replace(THOUSANDS_SEPARATOR_PATTERN, "1") : text,
  );
  return pressure === null ? null : roundLimit(convertToKpa(pressure, unit));
}

/** Converts `text` in `unit` to °C without checking its range. Null if it is not a number. */
export function parseTemperature(text: string, unit: TempUnit): number | null {
  const temperature = parseDecimal(text);
  return temperature === null ? null : roundLimit(convertToCelsius(temperature, unit));
}

export function validatePressureLimit(text: string, unit: PressureUnit): string | null {
  return validatePressure(text, unit, PRESSURE_LIMIT_RANGE_KPA);
}

export function validateTemperatureLimit(text: string, unit: TempUnit): string | null {
  if (isInRange(parseTemperature(text, unit), TEMPERATURE_LIMIT_RANGE_C)) return null;
  const minText = formatTemperatureValue(TEMPERATURE_LIMIT_RANGE_C.min, unit);
  const maxText = formatTemperature(TEMPERATURE_LIMIT_RANGE_C.max, unit);
  return `Enter a temperature from ${minText} to ${maxText}.`;
}

export function validateLimitOrder({ lowKpa, highKpa }: PressureLimits): string | null {
  return lowKpa < highKpa ? null : "The high limit must be above the low limit.";
}

/** Accepts the cold pressures for which `deriveLimitsFromColdPressure` gives valid limits. */
export function validateColdPressure(text: string, unit: PressureUnit): string | null {
  return validatePressure(text, unit, COLD_PRESSURE_RANGE_KPA);
}

/** Returns limits 10 % below and 25 % above `coldKpa`. */
export function deriveLimitsFromColdPressure(coldKpa: number): PressureLimits {
  return {
    lowKpa: roundLimit(coldKpa * LOW_TO_COLD_RATIO),
    highKpa: roundLimit(coldKpa * HIGH_TO_COLD_RATIO),
  };
}

function validatePressure(text: string, unit: PressureUnit, rangeKpa: Range): string | null {
  if (isInRange(parsePressure(text, unit), rangeKpa)) return null;
  // The bounds round inward, so that both values in the message are valid.
  const scale = unit === "bar" ? 10 : 1;
  const min = Math.ceil(convertFromKpa(rangeKpa.min * scale, unit)) / scale;
  const max = Math.floor(convertFromKpa(rangeKpa.max * scale, unit)) / scale;
  return `Enter a pressure from ${min} to ${max} ${unit}.`;
}

function validateLength(text: string, maxLength: number): string | null {
  return text.trim().length > maxLength ? `Use ${maxLength} characters or fewer.` : null;
}

function isInRange(value: number | null, range: Range): boolean {
  return value !== null && value >= range.min && value <= range.max;
}
