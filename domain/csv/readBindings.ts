import { formatAxleLayout } from "@/domain/axleLayout";
import type { Axle, Position, SensorMap } from "@/domain/model";
import { listPositions } from "@/domain/positions";
import { INVALID_SENSOR_ID_MESSAGE, parseSensorId } from "@/domain/sensorIds";
import { formatList } from "@/domain/text";
import { parsePositionCell } from "./fleetCells";
import type { RecordGroup } from "./groupRecords";
import type { FleetRecord } from "./readFleetRecords";
import { quoteCell } from "./rowErrors";
import type { RowError } from "./rowErrors";

const NUMBER_PATTERN = /^\d[\d.,]*(E[+-]?\d+)?$/i;
const POSITION_HINT = "Enter a position such as A1-L or A2-R-O.";
const CONVERTED_ID_MESSAGE =
  "A spreadsheet seems to have turned this ID into a number, which loses digits or leading " +
  "zeros. Format the column as Text and type all 6 to 8 characters again.";

export interface FileBinding {
  row: number;
  unitNumber: string;
  position: Position;
  sensorId: string;
}

/**
 * Returns the well-formed bindings in `group` and appends the others to `errors`.
 * If `axles` is null, positions are checked for syntax only.
 */
export function readBindings(
  { unitNumber, records }: RecordGroup,
  axles: readonly Axle[] | null,
  errors: RowError[],
): FileBinding[] {
  const positions = listPositions(axles ?? []);
  const bindings: FileBinding[] = [];
  for (const record of records) {
    const position = readPosition(record, errors);
    const sensorId = readSensorId(record, errors);
    if (position && axles && !positions.includes(position)) {
      errors.push({ row: record.row, message: describeMissingPosition(position, axles) });
    } else if (position && sensorId) {
      bindings.push({ row: record.row, unitNumber, position, sensorId });
    }
  }
  return bindings;
}

/**
 * Returns the `bindings` that are first in the file to use their sensor and their position.
 * Appends the others to `errors`, except for exact repetitions.
 */
export function selectUniqueBindings(
  bindings: readonly FileBinding[],
  errors: RowError[],
): Set<FileBinding> {
  const bindingsBySensorId = new Map<string, FileBinding>();
  const bindingsByTire = new Map<string, FileBinding>();
  for (const binding of [...bindings].sort((left, right) => left.row - right.row)) {
    const tireKey = `${binding.position} ${binding.unitNumber}`;
    const sameTire = bindingsByTire.get(tireKey);
    if (sameTire?.sensorId === binding.sensorId) continue;
    const conflict = sameTire ?? bindingsBySensorId.get(binding.sensorId);
    if (conflict) {
      const { row, sensorId, unitNumber, position } = conflict;
      const cause = sameTire ? "Duplicate position" : "Duplicate sensor";
      const message = `${cause}: row ${row} already puts ${sensorId} on ${unitNumber} at ${position}.`;
      errors.push({ row: binding.row, message });
    } else {
      bindingsByTire.set(tireKey, binding);
      bindingsBySensorId.set(binding.sensorId, binding);
    }
  }
  return new Set(bindingsByTire.values());
}

export function createSensorMap(bindings: readonly FileBinding[]): SensorMap {
  return Object.fromEntries(bindings.map(({ position, sensorId }) => [position, sensorId]));
}

function readPosition({ row, cells }: FleetRecord, errors: RowError[]): Position | null {
  if (!cells.position) {
    if (cells.sensorId) errors.push({ row, message: `Position is blank: ${POSITION_HINT}` });
    return null;
  }
  const position = parsePositionCell(cells.position);
  if (position) return position;
  errors.push({ row, message: `Position ${quoteCell(cells.position)}: ${POSITION_HINT}` });
  return null;
}

function readSensorId({ row, cells }: FleetRecord, errors: RowError[]): string | null {
  if (!cells.sensorId) return null;
  // A leading apostrophe is the spreadsheet convention for keeping digits as text.
  const sensorId = parseSensorId(cells.sensorId.replace(/^'/, ""));
  if (sensorId) return sensorId;
  const isNumber = NUMBER_PATTERN.test(cells.sensorId);
  const cause = isNumber ? CONVERTED_ID_MESSAGE : INVALID_SENSOR_ID_MESSAGE;
  errors.push({ row, message: `Sensor ID ${quoteCell(cells.sensorId)}: ${cause}` });
  return null;
}

function describeMissingPosition(position: Position, axles: readonly Axle[]): string {
  const message = `Position ${position} does not exist on axles ${formatAxleLayout(axles)}.`;
  const axlePrefix = position.slice(0, position.indexOf("-"));
  const alternatives = listPositions(axles).filter((other) => other.startsWith(axlePrefix));
  if (alternatives.length === 0) return message;
  return `${message} That axle has ${formatList(alternatives)}.`;
}
