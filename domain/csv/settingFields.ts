import { parseDecimal } from "@/domain/measurements";
import type { VehicleType } from "@/domain/model";
import { MAX_AXLE_COUNT, MIN_AXLE_COUNT } from "@/domain/positions";
import {
  parsePressure,
  parseTemperature,
  validateMakeOrModel,
  validatePressureLimit,
  validateTemperatureLimit,
  validateVin,
  validateYear,
} from "@/domain/vehicleValidation";
import { normalizeVin } from "@/domain/vin";
import { normalizeLimitCell, parseAxlesCell, parseTypeCell } from "./fleetCells";
import { COLUMN_LABELS } from "./fleetHeader";
import type { Column, FleetHeader } from "./fleetHeader";
import type { FleetRecord } from "./readFleetRecords";
import { quoteCell } from "./rowErrors";
import type { RowError } from "./rowErrors";

export const REQUIRED_FIELD_HINTS = {
  type: "Enter tractor or trailer.",
  axles: `Enter ${MIN_AXLE_COUNT} to ${MAX_AXLE_COUNT} axles as S (single) or D (dual), such as S-D-D.`,
};

interface SettingField<Value> {
  column: Column;
  validate: (text: string, units: FleetHeader["limitUnits"]) => string | null;
  parse: (text: string, units: FleetHeader["limitUnits"]) => Value | null;
}

export const TYPE_FIELD: SettingField<VehicleType> = {
  column: "type",
  validate: (text) => (parseTypeCell(text) ? null : REQUIRED_FIELD_HINTS.type),
  parse: parseTypeCell,
};
export const AXLES_FIELD: SettingField<string> = {
  column: "axles",
  validate: (text) => (parseAxlesCell(text) ? null : REQUIRED_FIELD_HINTS.axles),
  parse: parseAxlesCell,
};
export const VIN_FIELD: SettingField<string> = {
  column: "vin",
  validate: validateVin,
  parse: normalizeVin,
};
export const MAKE_FIELD: SettingField<string> = {
  column: "make",
  validate: validateMakeOrModel,
  parse: (text) => text,
};
export const MODEL_FIELD: SettingField<string> = { ...MAKE_FIELD, column: "model" };
export const YEAR_FIELD: SettingField<number> = {
  column: "year",
  validate: validateYear,
  parse: parseDecimal,
};
export const LOW_FIELD = createPressureField("lowKpa");
export const HIGH_FIELD = createPressureField("highKpa");
export const HIGH_TEMP_FIELD: SettingField<number> = {
  column: "highTempC",
  validate: (text, { highTempC: unit }) =>
    validateTemperatureLimit(normalizeLimitCell(text, unit), unit),
  parse: (text, { highTempC: unit }) => parseTemperature(normalizeLimitCell(text, unit), unit),
};

/**
 * Returns the first valid value of `field` in `records`, or null if there is none.
 * Appends to `errors` each cell that is invalid or contradicts that value.
 */
export function readField<Value>(
  records: readonly FleetRecord[],
  field: SettingField<Value>,
  errors: RowError[],
): Value | null {
  let firstCell: { row: number; text: string; value: Value | null } | null = null;
  for (const { row, cells, header } of records) {
    const text = cells[field.column];
    if (text === undefined) continue;
    let cause = field.validate(text, header.limitUnits);
    if (cause === null) {
      const value = field.parse(text, header.limitUnits);
      firstCell ??= { row, text, value };
      if (value === firstCell.value) continue;
      cause = `Row ${firstCell.row} says ${quoteCell(firstCell.text)}. Make the rows agree.`;
    }
    errors.push({ row, message: `${COLUMN_LABELS[field.column]} ${quoteCell(text)}: ${cause}` });
  }
  return firstCell?.value ?? null;
}

function createPressureField(column: "lowKpa" | "highKpa"): SettingField<number> {
  return {
    column,
    validate: (text, units) =>
      validatePressureLimit(normalizeLimitCell(text, units[column]), units[column]),
    parse: (text, units) => parsePressure(normalizeLimitCell(text, units[column]), units[column]),
  };
}
