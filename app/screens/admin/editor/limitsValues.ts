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
interface LimitsValues {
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

export function formatLimitsValues(limits: Limits, displayUnits: DisplayUnits): LimitsValues {
  return {
    low: formatPressureValue(limits.lowKpa, displayUnits.pressureUnit),
    high: formatPressureValue(limits.highKpa, displayUnits.pressureUnit),
    highTemp: formatTemperatureValue(limits.highTempC, displayUnits.tempUnit),
    coldPressure: "",
    source: limits,
  };
}

/** An unedited field keeps its source value: 830 kPa shows as 120 psi, which is 827.4 kPa. */
export function parseLimitsValues(values: LimitsValues, displayUnits: DisplayUnits): Limits {
  const { low, high, highTemp, source } = values;
  const unedited = formatLimitsValues(source, displayUnits);
  const lowKpa = low === unedited.low ? null : parsePressure(low, displayUnits.pressureUnit);
  const highKpa = high === unedited.high ? null : parsePressure(high, displayUnits.pressureUnit);
  const highTempC =
    highTemp === unedited.highTemp ? null : parseTemperature(highTemp, displayUnits.tempUnit);
  return {
    lowKpa: lowKpa ?? source.lowKpa,
    highKpa: highKpa ?? source.highKpa,
    highTempC: highTempC ?? source.highTempC,
  };
}

/** Replaces both pressure limits with those derived from `values.coldPressure`, and clears it. */
export function applyColdPressure(values: LimitsValues, displayUnits: DisplayUnits): LimitsValues {
  const coldKpa = parsePressure(values.coldPressure, displayUnits.pressureUnit);
  if (coldKpa === null) throw new Error(`coldPressure "${values.coldPressure}" is not a number`);
  const limits = { ...values.source, ...deriveLimitsFromColdPressure(coldKpa) };
  return { ...formatLimitsValues(limits, displayUnits), highTemp: values.highTemp };
}

export function createLimitsSchema(displayUnits: DisplayUnits): ObjectSchema<LimitsValues> {
  const validatePressure = (text: string): string | null =>
    validatePressureLimit(text, displayUnits.pressureUnit);
  return object({
    low: createTextSchema(validatePressure),
    high: createTextSchema(validatePressure),
    highTemp: createTextSchema((text) => validateTemperatureLimit(text, displayUnits.tempUnit)),
    coldPressure: createTextSchema((text) => validateUnappliedPressure(text, displayUnits)),
    source: mixed<Limits>().defined(),
  }).test((values, context) => {
    if (validatePressure(values.low) || validatePressure(values.high)) return true;
    const message = validatePressureOrder(values, displayUnits);
    return message === null || context.createError({ path: `${context.path}.high`, message });
  });
}

/** Checks the stored and the displayed values: an edited 120 psi is below an unedited 120 psi. */
function validatePressureOrder(values: LimitsValues, displayUnits: DisplayUnits): string | null {
  const limits = parseLimitsValues(values, displayUnits);
  const displayedLimits = {
    lowKpa: parsePressure(values.low, displayUnits.pressureUnit) ?? limits.lowKpa,
    highKpa: parsePressure(values.high, displayUnits.pressureUnit) ?? limits.highKpa,
  };
  return validateLimitOrder(limits) ?? validateLimitOrder(displayedLimits);
}

/** Saving must not silently ignore a cold pressure that was typed but not applied. */
function validateUnappliedPressure(text: string, displayUnits: DisplayUnits): string | null {
  if (text.trim() === "") return null;
  return validateColdPressure(text, displayUnits.pressureUnit) ?? "Tap Apply, or clear this field.";
}
