import type { VehicleSettings } from "@/domain/model";
import { groupRecords } from "./groupRecords";
import { readBindings, selectUniqueBindings } from "./readBindings";
import type { FileBinding } from "./readBindings";
import { readFleetRecords } from "./readFleetRecords";
import type { FleetRecord } from "./readFleetRecords";
import { readSettings } from "./readSettings";
import { FileRefusedError, mergeRowErrors } from "./rowErrors";
import type { RowError } from "./rowErrors";

const MAX_FILE_SIZE_BYTES = 10 * 1024 * 1024;
const FILE_SIZE_MESSAGE = "The file is larger than 10 MB. Split it into smaller files.";
const MAX_VEHICLE_COUNT = 5000;
const VEHICLE_COUNT_MESSAGE = "The file has more than 5,000 vehicles. Split it into smaller files.";

export interface FileVehicle {
  /** The first row that names the vehicle. */
  row: number;
  settings: VehicleSettings;
  bindings: FileBinding[];
}

export interface FleetFile {
  vehicles: FileVehicle[];
  /** One entry for each bad row, in row order. */
  errors: RowError[];
  /** Header labels that match no column. A misspelled optional column appears only here. */
  ignoredColumns: string[];
}

/** Returns a message if `sizeBytes` is too large, so that a caller can skip reading the file. */
export function validateFileSize(sizeBytes: number): string | null {
  return sizeBytes > MAX_FILE_SIZE_BYTES ? FILE_SIZE_MESSAGE : null;
}

/** Parses a fleet file. A file that is refused as a whole has no vehicles and one error. */
export function parseFleetFile(bytes: Uint8Array): FleetFile {
  try {
    const sizeMessage = validateFileSize(bytes.length);
    if (sizeMessage) throw new FileRefusedError(sizeMessage);
    return parseRecords(readFleetRecords(bytes));
  } catch (error) {
    if (!(error instanceof FileRefusedError)) throw error;
    const { row, message } = error;
    return { vehicles: [], errors: [{ row, message }], ignoredColumns: [] };
  }
}

function parseRecords(records: readonly FleetRecord[]): FleetFile {
  if (records.length === 0) throw new FileRefusedError("The file has a header but no vehicles.");
  const errors: RowError[] = [];
  const groups = groupRecords(records, errors);
  if (groups.length > MAX_VEHICLE_COUNT) throw new FileRefusedError(VEHICLE_COUNT_MESSAGE);

  // A rejected vehicle's bindings are checked too, so that one run reports all of their errors.
  const candidates = groups.map((group) => {
    const settings = readSettings(group, errors);
    const bindings = readBindings(group, settings?.axles ?? null, errors);
    return { row: group.firstRow, settings, bindings };
  });
  const allBindings = candidates.flatMap(({ bindings }) => bindings);
  const uniqueBindings = selectUniqueBindings(allBindings, errors);
  const vehicles = candidates.flatMap(({ row, settings, bindings }) => {
    if (!settings) return [];
    return { row, settings, bindings: bindings.filter((binding) => uniqueBindings.has(binding)) };
  });
  return { vehicles, errors: mergeRowErrors(errors), ignoredColumns: listIgnoredColumns(records) };
}

function listIgnoredColumns(records: readonly FleetRecord[]): string[] {
  const headers = new Set(records.map(({ header }) => header));
  return [...new Set([...headers].flatMap(({ ignoredLabels }) => ignoredLabels))];
}
