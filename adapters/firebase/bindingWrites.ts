import type { Position, SensorBinding, SensorMap, Vehicle } from "@/domain/model";
import { listPositions } from "@/domain/positions";
import { splitIntoChunks } from "@/domain/splitIntoChunks";
import type { BindingChange } from "@/services/ports/adminRepository";
import { BackendError, getErrorCode } from "@/services/ports/backendError";

import type { FleetContext } from "./references";
import { getBindingReference, getReference } from "./references";
import { assertSensorsUnclaimed } from "./sensorClaims";
import { createNextVersion } from "./timestamps";
import type { TransactionContext } from "./transactions";
import { attemptFleetTransaction, runFleetTransaction } from "./transactions";
import { assertNotDeleted, readSensors, readVehicle } from "./unitReads";

/** One commit's rules may read 20 documents: the profile, the vehicle and two for each sensor. */
const MAX_BINDINGS_PER_COMMIT = 9;

/** Applies `changes`, which all name `vehicleId`, unless their result is already stored. */
export async function changeBindings(
  context: TransactionContext,
  vehicleId: string,
  changes: readonly BindingChange[],
): Promise<void> {
  const positions = changes.map((change) => change.position);
  const [vehicle, sensors] = await Promise.all([
    readVehicle(context, vehicleId),
    readSensors(context, vehicleId, positions),
  ]);
  const pendingChanges = changes.filter(
    ({ position, sensorId }) => (sensors[position] ?? null) !== sensorId,
  );
  if (pendingChanges.length === 0) return;
  assertNotDeleted(vehicle);
  for (const change of pendingChanges) assertExpectedSensor(vehicle, sensors, change);
  await assertSensorsUnclaimed(context, vehicle, pendingChanges);
  writeChanges(context, vehicle, pendingChanges);
}

export async function addBindings(
  context: FleetContext,
  vehicleId: string,
  sensors: SensorMap,
): Promise<void> {
  const additions = Object.entries(sensors).map(([position, sensorId]) => ({
    vehicleId,
    position,
    expectedSensorId: null,
    sensorId,
  }));
  for (const changes of splitIntoChunks(additions, MAX_BINDINGS_PER_COMMIT)) {
    // The rules deny an occupied position or a claimed sensor, so an import saves two requests for
    // each sensor by reading those documents only after a denial.
    try {
      await attemptFleetTransaction(context, async (scope) => {
        writeChanges(scope, await readVehicle(scope, vehicleId), changes);
      });
    } catch (error) {
      if (getErrorCode(error) !== "permissionDenied") throw error;
      await runFleetTransaction(context, (scope) => changeBindings(scope, vehicleId, changes));
    }
  }
}

export function setBinding(
  context: TransactionContext,
  binding: Omit<SensorBinding, "boundBy">,
): void {
  const reference = getBindingReference(context, binding.vehicleId, binding.position);
  context.transaction.set(reference, { ...binding, boundBy: context.user.id });
}

/** Deletes the binding and the claim of each of `sensors`. */
export function releaseSensors(
  context: TransactionContext,
  vehicleId: string,
  sensors: SensorMap,
): void {
  for (const [position, sensorId] of Object.entries(sensors)) {
    context.transaction.delete(getBindingReference(context, vehicleId, position));
    context.transaction.delete(getReference(context, "sensorClaims", sensorId));
  }
}

function assertExpectedSensor(vehicle: Vehicle, sensors: SensorMap, change: BindingChange): void {
  const { position, expectedSensorId } = change;
  const hasPosition = listPositions(vehicle.axles).includes(position);
  if (hasPosition && (sensors[position] ?? null) === expectedSensorId) return;
  throw new BackendError("vehicleChanged", `Position ${position} of "${vehicle.id}" has changed`);
}

function writeChanges(
  context: TransactionContext,
  vehicle: Vehicle,
  changes: readonly BindingChange[],
): void {
  const { transaction } = context;
  const version = createNextVersion(vehicle);
  const lastChangedSensors: Record<string, Position> = {};
  for (const { vehicleId, position, expectedSensorId, sensorId } of changes) {
    if (expectedSensorId) {
      lastChangedSensors[expectedSensorId] = position;
      transaction.delete(getReference(context, "sensorClaims", expectedSensorId));
    }
    if (sensorId) {
      lastChangedSensors[sensorId] = position;
      transaction.set(getReference(context, "sensorClaims", sensorId), { vehicleId });
      setBinding(context, { vehicleId, position, sensorId, boundAt: version.updatedAt });
    } else {
      transaction.delete(getBindingReference(context, vehicleId, position));
    }
  }
  const vehicleReference = getReference(context, "vehicles", vehicle.id);
  transaction.update(vehicleReference, { ...version, lastChangedSensors });
}
