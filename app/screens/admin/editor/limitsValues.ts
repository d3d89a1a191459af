import { mixed, object, type ObjectSchema } from "yup";
import { formatPressureValue, formatTemperatureValue } from "@/domain/measurements";
import type { DisplayUnits, Limits } from "@/domain/model";
import {
  deriveLimitsFromColdPressure,
  parsePressure,
  parseTemperature,
  validateColdPressure,
  validateLimitOrder,
  validatePressureLimit,
  validateTemperatureLimit,
} from "@/domain/vehicleValidation";
import { createTextSchema } from "./textSchema";

/** The limit fields of a form, as text in the display units. */
export interface LimitsValues {
  low: string;
  high: string;
  highTemp: string;
  /** Blank unless a cold pressure has been typed and not applied yet. */
  coldPressure: string;
  /** The unrounded limits that the texts were formatted from. */
  source: Limits;
}

/** The part of a form's values that `LimitFields` edits. */
export interface LimitsFormValues {
  limits: LimitsValues;
}

export function formatLimitsValues(limits: Limits, units: DisplayUnits): LimitsValues {
  return {
    low: formatPressureValue(limits.lowKpa, units.pressureUnit),
    high: formatPressureValue(limits.highKpa, units.pressureUnit),
    highTemp: formatTemperatureValue(limits.highTempC, units.tempUnit),
    coldPressure: "",
    source: limits,
  };
}

/** An unedited field keeps its source value: 830 kPa shows as 120 psi, which is 827.4 kPa. */
export function parseLimitsValues(values: LimitsValues, units: DisplayUnits): Limits {
  const { low, high, highTemp, source } = values;
  const unedited = formatLimitsValues(source, units);
  const lowKpa = low === unedited.low ? null : parsePressure(low, units.pressureUnit);
  const highKpa = high === unedited.high ? null : parsePressure(high, units.pressureUnit);
  const highTempC =
    highTemp === unedited.highTemp ? null : parseTemperature(highTemp, units.tempUnit);
  return {
    lowKpa: lowKpa ?? source.lowKpa,
    highKpa: highKpa ?? source.highKpa,
    highTempC: highTempC ?? source.highTempC,
  };
}

/** Replaces both pressure limits with those derived from `values.coldPressure`, and clears it. */
export function applyColdPressure(values: LimitsValues, units: DisplayUnits): LimitsValues {
  const coldKpa = parsePressure(values.coldPressure, units.pressureUnit);
  if (coldKpa === null) throw new Error(`coldPressure "${values.coldPressure}" is not a number`);
  const limits = { ...values.source, ...deriveLimitsFromColdPressure(coldKpa) };
  return { ...formatLimitsValues(limits, units), highTemp: values.highTemp };
}

export function createLimitsSchema(units: DisplayUnits): ObjectSchema<LimitsValues> {
  const validatePressure = (text: string): string | null =>
    validatePressureLimit(text, units.pressureUnit);
  return object({
    low: createTextSchema(validatePressure),
    high: createTextSchema(validatePressure),
    highTemp: createTextSchema((text) => validateTemperatureLimit(text, units.tempUnit)),
    coldPressure: createTextSchema((text) => validateUnappliedPressure(text, units)),
    source: mixed<Limits>().defined(),
  }).test((values, context) => {
    if (validatePressure(values.low) || validatePressure(values.high)) return true;
    const message = validatePressureOrder(values, units);
    return message === null || context.createError({ path: `${context.path}.high`, message });
  });
}

/** Checks the stored and the displayed values: an edited 120 psi is below an unedited 120 psi. */
function validatePressureOrder(values: LimitsValues, units: DisplayUnits): string | null {
  const limits = parseLimitsValues(values, units);
  const displayedLimits = {
    lowKpa: parsePressure(values.low, units.pressureUnit) ?? limits.lowKpa,
    highKpa: parsePressure(values.high, units.pressureUnit) ?? limits.highKpa,
  };
  return validateLimitOrder(limits) ?? validateLimitOrder(displayedLimits);
}

/** Saving must not silently ignore a cold pressure that was typed but not applied. */
function validateUnappliedPressure(text: string, units: DisplayUnits): string | null {
  if (text.trim() === "") return null;
  return validateColdPressure(text, units.pressureUnit) ?? "Tap Apply, or clear this field.";
}
