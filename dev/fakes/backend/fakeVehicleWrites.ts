import type { User, VehicleSettings } from "@/domain/model";
import { listPositions } from "@/domain/positions";
import { getUnitNumberKey } from "@/domain/unitNumbers";
import { hasSameSettings } from "@/domain/vehicleSettings";
import type { BindingChange } from "@/services/ports/adminRepository";
import { BackendError } from "@/services/ports/backendError";
import type { FakeServer } from "./FakeServer";

const INITIAL_UPDATED_AT = "2026-01-01T00:00:00.000Z";

function assertUnitNumberIsFree(server: FakeServer, vehicleId: string, unitNumber: string): void {
  for (const { vehicle } of server.units.values()) {
    if (vehicle.id === vehicleId || vehicle.deletedAt) continue;
    if (getUnitNumberKey(vehicle.unitNumber) !== getUnitNumberKey(unitNumber)) continue;
    throw new BackendError("duplicateUnitNumber", `unitNumber ${unitNumber} is claimed`);
  }
}

function assertSensorIsFree(server: FakeServer, sensorId: string): void {
  for (const { vehicle, sensors } of server.units.values()) {
    const position = Object.keys(sensors).find((candidate) => sensors[candidate] === sensorId);
    if (!position) continue;
    const holder = { sensorId, unitNumber: vehicle.unitNumber, position };
    throw new BackendError("duplicateSensor", `sensorId ${sensorId} is claimed`, holder);
  }
}

export function createVehicle(
  server: FakeServer,
  admin: User,
  id: string,
  settings: VehicleSettings,
): void {
  if (server.units.has(id)) {
    if (hasSameSettings(server.getActiveUnit(id).vehicle, settings)) return;
    throw new BackendError("vehicleChanged", `Vehicle ${id} has other settings`);
  }
  assertUnitNumberIsFree(server, id, settings.unitNumber);
  const state = {
    coupledBy: null,
    updatedAt: INITIAL_UPDATED_AT,
    deletedAt: null,
    syncTimestamp: 0,
  };
  server.saveUnit({ vehicle: { ...settings, ...state, id, fleetId: admin.fleetId }, sensors: {} });
}

export function updateVehicle(
  server: FakeServer,
  id: string,
  settings: VehicleSettings,
  expectedUpdatedAt: string,
): void {
  const { vehicle, sensors } = server.getActiveUnit(id);
  if (hasSameSettings(vehicle, settings)) return;
  if (vehicle.updatedAt !== expectedUpdatedAt) {
    throw new BackendError("vehicleChanged", `Vehicle ${id} has updatedAt ${vehicle.updatedAt}`);
  }
  assertUnitNumberIsFree(server, id, settings.unitNumber);
  const positions = listPositions(settings.axles);
  const bindings = Object.entries(sensors).filter(([position]) => positions.includes(position));
  const releasesSensor = bindings.length < Object.keys(sensors).length;
  if (vehicle.coupledBy && (releasesSensor || settings.type !== vehicle.type)) {
    throw new BackendError("vehicleCoupled", `Vehicle ${id} is coupled`);
  }
  server.editUnit(id, settings, Object.fromEntries(bindings));
}

export function deleteVehicle(server: FakeServer, id: string, deletedAt: string): void {
  const { vehicle } = server.getUnit(id);
  if (vehicle.coupledBy) throw new BackendError("vehicleCoupled", `Vehicle ${id} is coupled`);
  if (!vehicle.deletedAt) server.editUnit(id, { deletedAt }, {});
}

export function changeBinding(server: FakeServer, change: BindingChange): void {
  const { vehicleId, position, sensorId } = change;
  const { sensors } = server.getUnit(vehicleId);
  const { [position]: boundSensorId = null, ...otherSensors } = sensors;
  if (boundSensorId === sensorId) return;
  const positions = listPositions(server.getActiveUnit(vehicleId).vehicle.axles);
  if (boundSensorId !== change.expectedSensorId || !positions.includes(position)) {
    throw new BackendError("vehicleChanged", `Position ${position} of ${vehicleId} has changed`);
  }
  if (sensorId) assertSensorIsFree(server, sensorId);
  server.editUnit(vehicleId, {}, sensorId ? { ...sensors, [position]: sensorId } : otherSensors);
}
