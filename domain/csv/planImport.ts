import { formatAxleLayout } from "@/domain/axleLayout";
import type { Unit, Vehicle, VehicleSettings } from "@/domain/model";
import { listPositions } from "@/domain/positions";
import { createSensorIndex, type SensorIndex } from "@/domain/sensorIndex";
import { getUnitNumberKey } from "@/domain/unitNumbers";
import { describeIdentityConflict, listDifferingSettings } from "./compareSettings";
import type { FileVehicle, FleetFile } from "./parseFleetFile";
import type { FileBinding } from "./readBindings";
import { mergeRowErrors } from "./rowErrors";
import type { RowError } from "./rowErrors";

/** Executed as `createVehicle` with `settings`, then `addBindings` with `newBindings`. */
export interface NewVehicle {
  row: number;
  settings: VehicleSettings;
  newBindings: FileBinding[];
}

/** Executed as `addBindings` with `newBindings`, unless that is empty. */
export interface ExistingVehicle {
  row: number;
  vehicle: Vehicle;
  newBindings: FileBinding[];
  /** Labels of the settings in which the file differs. The stored values are kept. */
  differingSettings: string[];
}

export interface ImportPlan extends Pick<FleetFile, "errors" | "ignoredColumns"> {
  newVehicles: NewVehicle[];
  existingVehicles: ExistingVehicle[];
  /** Bindings to add, on new and existing vehicles. */
  newSensorCount: number;
  /** Bindings in the file that the fleet already has. */
  existingSensorCount: number;
}

/** Returns what `file` adds to `fleet`. The plan never changes a stored setting or binding. */
export function planImport(file: FleetFile, fleet: readonly Unit[]): ImportPlan {
  const units = fleet.filter(({ vehicle }) => vehicle.deletedAt === null);
  const unitsByKey = new Map(
    units.map((unit) => [getUnitNumberKey(unit.vehicle.unitNumber), unit]),
  );
  const sensorIndex = createSensorIndex(units);
  const plan: ImportPlan = {
    newVehicles: [],
    existingVehicles: [],
    newSensorCount: 0,
    existingSensorCount: 0,
    errors: [...file.errors],
    ignoredColumns: file.ignoredColumns,
  };
  for (const fileVehicle of file.vehicles) {
    const unit = unitsByKey.get(getUnitNumberKey(fileVehicle.settings.unitNumber));
    if (unit) addExistingVehicle(plan, fileVehicle, unit, sensorIndex);
    else addNewVehicle(plan, fileVehicle, sensorIndex);
  }
  return { ...plan, errors: mergeRowErrors(plan.errors) };
}

function addNewVehicle(plan: ImportPlan, fileVehicle: FileVehicle, sensorIndex: SensorIndex): void {
  const { row, settings, bindings } = fileVehicle;
  const newBindings = selectUnboundSensors(bindings, sensorIndex, plan.errors);
  plan.newVehicles.push({ row, settings, newBindings });
  plan.newSensorCount += newBindings.length;
}

function addExistingVehicle(
  plan: ImportPlan,
  { row, settings, bindings }: FileVehicle,
  unit: Unit,
  sensorIndex: SensorIndex,
): void {
  const identityConflict = describeIdentityConflict(settings, unit.vehicle);
  if (identityConflict) {
    plan.errors.push({ row, message: `${identityConflict} Its sensors are left out.` });
    return;
  }
  const missingBindings = bindings.filter(
    ({ position, sensorId }) => unit.sensors[position] !== sensorId,
  );
  const candidates = selectEmptyPositions(missingBindings, unit, plan.errors);
  const newBindings = selectUnboundSensors(candidates, sensorIndex, plan.errors);
  plan.existingVehicles.push({
    row,
    vehicle: unit.vehicle,
    newBindings,
    differingSettings: listDifferingSettings(settings, unit.vehicle),
  });
  plan.newSensorCount += newBindings.length;
  plan.existingSensorCount += bindings.length - missingBindings.length;
}

function selectEmptyPositions(
  bindings: readonly FileBinding[],
  { vehicle, sensors }: Unit,
  errors: RowError[],
): FileBinding[] {
  const positions = listPositions(vehicle.axles);
  return bindings.filter(({ row, position }) => {
    const storedSensorId = sensors[position];
    if (!storedSensorId && positions.includes(position)) return true;
    const cause = storedSensorId
      ? `already has sensor ${storedSensorId} at ${position}. Replace it on the tire map.`
      : `has axles ${formatAxleLayout(vehicle.axles)} in your fleet, so it has no ${position}.`;
    errors.push({ row, message: `${vehicle.unitNumber} ${cause}` });
    return false;
  });
}

function selectUnboundSensors(
  bindings: readonly FileBinding[],
  sensorIndex: SensorIndex,
  errors: RowError[],
): FileBinding[] {
  return bindings.filter(({ row, sensorId }) => {
    const location = sensorIndex.get(sensorId);
    if (!location) return true;
    const { unit, position } = location;
    const message = `Sensor ${sensorId} is already on ${unit.vehicle.unitNumber} at ${position}.`;
    errors.push({ row, message });
    return false;
  });
}
