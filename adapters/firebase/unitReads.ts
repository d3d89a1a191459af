import type { Position, SensorMap, Unit, Vehicle } from "@/domain/model";
import { listPositions } from "@/domain/positions";
import { BackendError } from "@/services/ports/backendError";

import { bindingSchema, parseValidDocuments, vehicleDocumentSchema } from "./documents";
import { getBindingReference, getReference } from "./references";
import type { TransactionContext } from "./transactions";
import { readDocument } from "./transactions";

/** Returns a deleted vehicle too, and rejects with "notFound" if no document exists. */
export async function readVehicle(
  context: TransactionContext,
  vehicleId: string,
): Promise<Vehicle> {
  const reference = getReference(context, "vehicles", vehicleId);
  const vehicle = await readDocument(context, reference, vehicleDocumentSchema);
  if (!vehicle) throw new BackendError("notFound", `Vehicle "${vehicleId}" does not exist`);
  return vehicle;
}

export function assertNotDeleted(vehicle: Vehicle): void {
  if (vehicle.deletedAt) throw new BackendError("notFound", `Vehicle "${vehicle.id}" is deleted`);
}

/** Reads the binding of each of `positions`, because a transaction cannot run a query. */
export async function readSensors(
  context: TransactionContext,
  vehicleId: string,
  positions: readonly Position[],
): Promise<SensorMap> {
  const references = positions.map((position) => getBindingReference(context, vehicleId, position));
  const snapshots = await Promise.all(
    references.map((reference) => context.transaction.get(reference)),
  );
  const bindings = parseValidDocuments(snapshots, bindingSchema, context.logger);
  return Object.fromEntries(bindings.map(({ position, sensorId }) => [position, sensorId]));
}

export async function readUnit(context: TransactionContext, vehicleId: string): Promise<Unit> {
  const vehicle = await readVehicle(context, vehicleId);
  return { vehicle, sensors: await readSensors(context, vehicleId, listPositions(vehicle.axles)) };
}
