import { getUnitNumberKey } from "@/domain/unitNumbers";
import { VEHICLE_COLUMNS } from "./fleetHeader";
import type { FleetRecord } from "./readFleetRecords";
import type { RowError } from "./rowErrors";

/** The records of one vehicle, which need not be adjacent in the file. */
export interface RecordGroup {
  unitNumber: string;
  firstRow: number;
  records: FleetRecord[];
}

/** Groups `records` by vehicle. Appends to `errors` each record whose vehicle is uncertain. */
export function groupRecords(records: readonly FleetRecord[], errors: RowError[]): RecordGroup[] {
  const groupsByKey = new Map<string, RecordGroup>();
  let currentGroup: RecordGroup | null = null;
  for (const record of records) {
    const { row, cells } = record;
    if (cells.unitNumber) {
      currentGroup = getOrCreateGroup(groupsByKey, cells.unitNumber, row);
      currentGroup.records.push(record);
    } else if (VEHICLE_COLUMNS.some((column) => cells[column])) {
      // This row may start another vehicle, so the rows below it cannot continue the previous one.
      currentGroup = null;
      errors.push({ row, message: "This row describes a vehicle but has no unit number." });
    } else if (currentGroup) {
      currentGroup.records.push(record);
    } else {
      errors.push({ row, message: "Enter a unit number to show which vehicle this row is for." });
    }
  }
  return [...groupsByKey.values()];
}

function getOrCreateGroup(
  groupsByKey: Map<string, RecordGroup>,
  unitNumber: string,
  row: number,
): RecordGroup {
  const key = getUnitNumberKey(unitNumber);
  const group = groupsByKey.get(key) ?? { unitNumber, firstRow: row, records: [] };
  groupsByKey.set(key, group);
  return group;
}
