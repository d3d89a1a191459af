import { mixed, object, type ObjectSchema } from "yup";
import { parseDecimal } from "@/domain/measurements";
import type { Axle, DisplayUnits, VehicleSettings, VehicleType } from "@/domain/model";
import {
  validateMakeOrModel,
  validateUnitNumber,
  validateVin,
  validateYear,
} from "@/domain/vehicleValidation";
import { normalizeVin } from "@/domain/vin";
import type { DecodedVin } from "@/services/ports/adminRepository";
import {
  createLimitsSchema,
  formatLimitsValues,
  parseLimitsValues,
  type LimitsFormValues,
} from "./limitsValues";
import { createTextSchema } from "./textSchema";

interface DecodableValues {
  make: string;
  model: string;
  year: string;
}

export interface VehicleValues extends DecodableValues, LimitsFormValues {
  type: VehicleType;
  unitNumber: string;
  vin: string;
  axles: Axle[];
}

export function formatVehicleValues(
  settings: VehicleSettings,
  displayUnits: DisplayUnits,
): VehicleValues {
  return {
    type: settings.type,
    unitNumber: settings.unitNumber,
    vin: settings.vin ?? "",
    make: settings.make ?? "",
    model: settings.model ?? "",
    year: settings.year?.toString() ?? "",
    axles: settings.axles,
    limits: formatLimitsValues(settings.defaultLimits, displayUnits),
  };
}

export function parseVehicleValues(
  values: VehicleValues,
  displayUnits: DisplayUnits,
): VehicleSettings {
  return {
    type: values.type,
    unitNumber: values.unitNumber.trim(),
    vin: normalizeVin(values.vin) || null,
    make: values.make.trim() || null,
    model: values.model.trim() || null,
    year: parseDecimal(values.year),
    axles: values.axles,
    defaultLimits: parseLimitsValues(values.limits, displayUnits),
  };
}

/** A field that `decodedVin` lacks keeps its text, unless that text describes another make. */
export function mergeDecodedVin(values: DecodableValues, decodedVin: DecodedVin): DecodableValues {
  const previousMake = values.make.trim().toLowerCase();
  const isOtherMake = previousMake !== "" && previousMake !== decodedVin.make.toLowerCase();
  const fallback = isOtherMake ? { model: "", year: "" } : values;
  return {
    make: decodedVin.make,
    model: decodedVin.model ?? fallback.model,
    year: decodedVin.year?.toString() ?? fallback.year,
  };
}

export function createVehicleSchema(displayUnits: DisplayUnits): ObjectSchema<VehicleValues> {
  return object({
    type: mixed<VehicleType>().defined(),
    unitNumber: createTextSchema(validateUnitNumber),
    vin: createTextSchema(validateVin),
    make: createTextSchema(validateMakeOrModel),
    model: createTextSchema(validateMakeOrModel),
    year: createTextSchema(validateYear),
    axles: mixed<Axle[]>().defined(),
    limits: createLimitsSchema(displayUnits),
  });
}
