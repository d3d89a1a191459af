import { createAxles } from "@/domain/axleLayout";
import { DEFAULT_LIMITS } from "@/domain/limits";
import type { Axle, Limits, VehicleSettings } from "@/domain/model";
import { listAxlePositions, listPositions } from "@/domain/positions";
import { validateLimitOrder, validateUnitNumber } from "@/domain/vehicleValidation";
import { formatPressureCell, parsePositionCell } from "./fleetCells";
import { COLUMN_LABELS, LIMIT_COLUMNS } from "./fleetHeader";
import type { RecordGroup } from "./groupRecords";
import type { FleetRecord } from "./readFleetRecords";
import { mergeRowErrors, quoteCell } from "./rowErrors";
import type { RowError } from "./rowErrors";
import {
  AXLES_FIELD,
  HIGH_FIELD,
  HIGH_TEMP_FIELD,
  LOW_FIELD,
  MAKE_FIELD,
  MODEL_FIELD,
  readField,
  REQUIRED_FIELD_HINTS,
  TYPE_FIELD,
  VIN_FIELD,
  YEAR_FIELD,
} from "./settingFields";

const EXTRA_CELLS_MESSAGE =
  "This row has more cells than the header. Put quotation marks around a value with a comma.";

/**
 * Returns the settings in `group`, or appends to `errors` and returns null. One bad setting rejects
 * the vehicle: an import never overwrites, so a corrected file could not repair it afterwards.
 */
export function readSettings(group: RecordGroup, errors: RowError[]): VehicleSettings | null {
  const { unitNumber, records } = group;
  const settingErrors = listStructureErrors(group);
  const type = readField(records, TYPE_FIELD, settingErrors);
  const layout = readField(records, AXLES_FIELD, settingErrors);
  const details = {
    vin: readField(records, VIN_FIELD, settingErrors),
    make: readField(records, MAKE_FIELD, settingErrors),
    model: readField(records, MODEL_FIELD, settingErrors),
    year: readField(records, YEAR_FIELD, settingErrors),
  };
  const limits = layout ? readVehicleLimits(records, createAxles(layout), settingErrors) : null;
  if (type && limits && settingErrors.length === 0) {
    return { type, unitNumber, ...details, ...limits };
  }
  const consequence = `Unit ${quoteCell(unitNumber)} and its sensors are left out.`;
  for (const { row, message } of mergeRowErrors(settingErrors)) {
    errors.push({ row, message: `${message} ${consequence}` });
  }
  return null;
}

function listStructureErrors({ unitNumber, firstRow, records }: RecordGroup): RowError[] {
  const errors = records
    .filter((record) => record.hasExtraCells)
    .map(({ row }) => ({ row, message: EXTRA_CELLS_MESSAGE }));
  const cause = validateUnitNumber(unitNumber);
  if (cause) errors.push({ row: firstRow, message: `${COLUMN_LABELS.unitNumber}: ${cause}` });
  for (const column of ["type", "axles"] as const) {
    if (records.some(({ cells }) => cells[column])) continue;
    const message = `${COLUMN_LABELS[column]} is blank: ${REQUIRED_FIELD_HINTS[column]}`;
    errors.push({ row: firstRow, message });
  }
  return errors;
}

function readVehicleLimits(
  records: readonly FleetRecord[],
  axles: readonly Axle[],
  errors: RowError[],
): Pick<VehicleSettings, "axles" | "defaultLimits"> {
  const limitRecords = records.filter(({ cells }) => LIMIT_COLUMNS.some((column) => cells[column]));
  const positions = listPositions(axles);
  for (const record of limitRecords) {
    if (isVehicleRecord(record) || hasPositionIn(record, positions)) continue;
    errors.push({ row: record.row, message: "The limits on this row need a valid position." });
  }
  const defaultLimits =
    readLimits(limitRecords.filter(isVehicleRecord), DEFAULT_LIMITS, errors) ?? DEFAULT_LIMITS;
  return {
    defaultLimits,
    axles: axles.map((axle) => {
      const axlePositions = listAxlePositions(axle);
      const axleRecords = limitRecords.filter((record) => hasPositionIn(record, axlePositions));
      return { ...axle, limits: readLimits(axleRecords, defaultLimits, errors) };
    }),
  };
}

/** Returns null if `records` is empty. A limit that no record gives comes from `fallback`. */
function readLimits(
  records: readonly FleetRecord[],
  fallback: Limits,
  errors: RowError[],
): Limits | null {
  if (records.length === 0) return null;
  const initialErrorCount = errors.length;
  const limits = {
    lowKpa: readField(records, LOW_FIELD, errors) ?? fallback.lowKpa,
    highKpa: readField(records, HIGH_FIELD, errors) ?? fallback.highKpa,
    highTempC: readField(records, HIGH_TEMP_FIELD, errors) ?? fallback.highTempC,
  };
  const cause = validateLimitOrder(limits);
  const pressureRecord = records.find(({ cells }) => cells.lowKpa ?? cells.highKpa);
  if (cause && pressureRecord && errors.length === initialErrorCount) {
    const { row, cells, header } = pressureRecord;
    const unit = header.limitUnits[cells.lowKpa ? "lowKpa" : "highKpa"];
    const low = formatPressureCell(limits.lowKpa, unit);
    const high = formatPressureCell(limits.highKpa, unit);
    errors.push({ row, message: `Low would be ${low} ${unit} and High ${high} ${unit}. ${cause}` });
  }
  return limits;
}

function isVehicleRecord({ cells }: FleetRecord): boolean {
  return !cells.position && !cells.sensorId;
}

function hasPositionIn({ cells }: FleetRecord, positions: readonly string[]): boolean {
  const position = cells.position ? parsePositionCell(cells.position) : null;
  return position !== null && positions.includes(position);
}
