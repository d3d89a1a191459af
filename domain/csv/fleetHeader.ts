import { PRESSURE_UNITS, TEMP_UNITS } from "@/domain/model";
import type { DisplayUnits, PressureUnit, TempUnit } from "@/domain/model";
import { formatList } from "@/domain/text";
import { FileRefusedError, quoteCell } from "./rowErrors";

export const COLUMN_LABELS = {
  unitNumber: "Unit number",
  type: "Type",
  axles: "Axles",
  position: "Position",
  sensorId: "Sensor ID",
  vin: "VIN",
  make: "Make",
  model: "Model",
  year: "Year",
  lowKpa: "Low",
  highKpa: "High",
  highTempC: "High temp",
};
export type Column = keyof typeof COLUMN_LABELS;

export const REQUIRED_COLUMNS = ["unitNumber", "type", "axles", "position", "sensorId"] as const;
export const VEHICLE_COLUMNS = ["type", "axles", "vin", "make", "model", "year"] as const;
export const LIMIT_COLUMNS = ["lowKpa", "highKpa", "highTempC"] as const;
/** In the order of an exported file. */
export const COLUMNS = Object.keys(COLUMN_LABELS) as Column[];

/** Each pattern matches the result of `normalizeLabel`. Group 1 captures a limit's unit. */
const LABEL_PATTERNS: Record<Column, RegExp> = {
  unitNumber: /^unit(?:number|no|#)$/,
  type: /^type$/,
  axles: /^axles$/,
  position: /^position$/,
  sensorId: /^sensorid$/,
  vin: /^vin$/,
  make: /^make$/,
  model: /^model$/,
  year: /^year$/,
  lowKpa: /^(?:low|min)(?:pressure)?(?:limit)?(psi|kpa|bar)?$/,
  highKpa: /^(?:high|max)(?:pressure)?(?:limit)?(psi|kpa|bar)?$/,
  highTempC: /^(?:high|max)temp(?:erature)?(?:limit)?(?:deg)?([fc])?$/,
};

export interface FleetHeader {
  columnIndexes: Partial<Record<Column, number>>;
  columnCount: number;
  /** The unit in which the file states each limit. */
  limitUnits: { lowKpa: PressureUnit; highKpa: PressureUnit; highTempC: TempUnit };
  ignoredLabels: string[];
}

export function formatHeader({ pressureUnit, tempUnit }: DisplayUnits): string[] {
  const limitUnits: Partial<Record<Column, string>> = {
    lowKpa: pressureUnit,
    highKpa: pressureUnit,
    highTempC: tempUnit,
  };
  return COLUMNS.map((column) => formatLabel(column, limitUnits[column]));
}

export function formatColumnList(columns: readonly Column[]): string {
  return formatList(columns.map((column) => COLUMN_LABELS[column]));
}

/** Returns the required columns that `labels` lacks, which is none for a header row. */
export function listMissingColumns(labels: readonly string[]): Column[] {
  const columns = labels.map(findColumn);
  return REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
}

/** Throws `FileRefusedError` if a column is repeated or a limit has no supported unit. */
export function parseHeader(labels: readonly string[], row: number): FleetHeader {
  const header: FleetHeader = {
    columnIndexes: {},
    columnCount: labels.length,
    limitUnits: { lowKpa: "kPa", highKpa: "kPa", highTempC: "C" },
    ignoredLabels: [],
  };
  labels.forEach((label, index) => {
    const column = findColumn(label);
    if (!column) {
      if (label !== "") header.ignoredLabels.push(label);
      return;
    }
    if (column in header.columnIndexes) {
      throw new FileRefusedError(`There are two ${COLUMN_LABELS[column]} columns. Keep one.`, row);
    }
    header.columnIndexes[column] = index;
    if (column === "highTempC") {
      header.limitUnits[column] = parseUnit({ label, column, row }, TEMP_UNITS);
    } else if (column === "lowKpa" || column === "highKpa") {
      header.limitUnits[column] = parseUnit({ label, column, row }, PRESSURE_UNITS);
    }
  });
  return header;
}

function findColumn(label: string): Column | undefined {
  // Dropping the brackets makes "Low (atm)" a limit with a bad unit, not an ignored column.
  const name = normalizeLabel(label.replace(/[([].*/, ""));
  return COLUMNS.find((column) => LABEL_PATTERNS[column].test(name));
}

function parseUnit<MeasurementUnit extends string>(
  { label, column, row }: { label: string; column: Column; row: number },
  supportedUnits: readonly MeasurementUnit[],
): MeasurementUnit {
  const unitName = LABEL_PATTERNS[column].exec(normalizeLabel(label))?.[1];
  const matchingUnit = supportedUnits.find((unit) => unit.toLowerCase() === unitName);
  if (matchingUnit) return matchingUnit;
  const validLabels = supportedUnits.map((unit) => formatLabel(column, unit)).join(" or ");
  throw new FileRefusedError(
    `The unit of the ${quoteCell(label)} column is unclear. Rename it to ${validLabels}.`,
    row,
  );
}

function formatLabel(column: Column, unit: string | undefined): string {
  return unit ? `${COLUMN_LABELS[column]} (${unit})` : COLUMN_LABELS[column];
}

function normalizeLabel(label: string): string {
  // NFKC expands the single characters ℃ and ℉.
  return label
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[^a-z0-9#]/g, "");
}
