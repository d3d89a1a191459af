import { formatAxleLayout } from "@/domain/axleLayout";
import { DEFAULT_LIMITS } from "@/domain/limits";
import { formatPressureValue, formatTemperatureValue } from "@/domain/measurements";
import type { Axle, DisplayUnits, Limits, Unit } from "@/domain/model";
import { listAxlePositions } from "@/domain/positions";
import { getSortKey } from "@/domain/unitNumbers";
import { formatCsv } from "./csvText";
import { formatPressureCell, formatTemperatureCell } from "./fleetCells";
import { COLUMNS, formatHeader } from "./fleetHeader";
import type { Column } from "./fleetHeader";

const TEMPLATE_STEER_LIMITS: Limits = { lowKpa: 690, highKpa: 950, highTempC: 75 };

type FleetRow = Partial<Record<Column, string | number | null>>;

/** Formats the vehicles of `fleet` that are not deleted, in natural order of unit number. */
export function formatFleetCsv(fleet: readonly Unit[], displayUnits: DisplayUnits): string {
  const rows = fleet
    .filter(({ vehicle }) => vehicle.deletedAt === null)
    .map((unit) => ({ unit, sortKey: getSortKey(unit.vehicle.unitNumber) }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
    .flatMap(({ unit }) => [
      createVehicleRow(unit, displayUnits),
      ...unit.vehicle.axles.flatMap((axle) => createAxleRows(unit, axle, displayUnits)),
    ]);
  return formatRows(rows, displayUnits);
}

/** Formats an example file that shows each kind of row. */
export function formatFleetTemplate(displayUnits: DisplayUnits): string {
  const defaultLimits = createRoundedLimitCells(DEFAULT_LIMITS, displayUnits);
  const steerLimits = createRoundedLimitCells(TEMPLATE_STEER_LIMITS, displayUnits);
  const details = { make: "Freightliner", model: "Cascadia", year: 2022 };
  const rows: FleetRow[] = [
    { unitNumber: "EXAMPLE-1", type: "tractor", axles: "S-D-D", ...details, ...defaultLimits },
    { unitNumber: "EXAMPLE-1", position: "A1-L", sensorId: "AA0001", ...steerLimits },
    { unitNumber: "EXAMPLE-1", position: "A1-R", sensorId: "AA0002" },
    { unitNumber: "EXAMPLE-1", position: "A2-L-O", sensorId: "AA0003" },
    { unitNumber: "EXAMPLE-1", position: "A2-L-I", sensorId: "AA0004" },
    { unitNumber: "EXAMPLE-2", type: "trailer", axles: "D-D" },
  ];
  return formatRows(rows, displayUnits);
}

function formatRows(rows: readonly FleetRow[], displayUnits: DisplayUnits): string {
  const dataRows = rows.map((row) => COLUMNS.map((column) => row[column] ?? ""));
  return formatCsv([formatHeader(displayUnits), ...dataRows]);
}

function createVehicleRow({ vehicle }: Unit, displayUnits: DisplayUnits): FleetRow {
  const { unitNumber, type, vin, make, model, year } = vehicle;
  const axles = formatAxleLayout(vehicle.axles);
  const limitCells = createLimitCells(vehicle.defaultLimits, displayUnits);
  return { unitNumber, type, axles, vin, make, model, year, ...limitCells };
}

/** Every row repeats the unit number and axle limits, so sorting or deleting rows is safe. */
function createAxleRows(unit: Unit, axle: Axle, displayUnits: DisplayUnits): FleetRow[] {
  const limitCells = axle.limits && createLimitCells(axle.limits, displayUnits);
  const rows = listAxlePositions(axle).map((position) => ({
    unitNumber: unit.vehicle.unitNumber,
    position,
    sensorId: unit.sensors[position],
    ...limitCells,
  }));
  const sensorRows = rows.filter(({ sensorId }) => sensorId);
  // An axle without sensors still needs one row for its own limits.
  return axle.limits && sensorRows.length === 0 ? rows.slice(0, 1) : sensorRows;
}

function createLimitCells(limits: Limits, { pressureUnit, tempUnit }: DisplayUnits): FleetRow {
  return {
    lowKpa: formatPressureCell(limits.lowKpa, pressureUnit),
    highKpa: formatPressureCell(limits.highKpa, pressureUnit),
    highTempC: formatTemperatureCell(limits.highTempC, tempUnit),
  };
}

function createRoundedLimitCells(limits: Limits, displayUnits: DisplayUnits): FleetRow {
  return {
    lowKpa: formatPressureValue(limits.lowKpa, displayUnits.pressureUnit),
    highKpa: formatPressureValue(limits.highKpa, displayUnits.pressureUnit),
    highTempC: formatTemperatureValue(limits.highTempC, displayUnits.tempUnit),
  };
}
