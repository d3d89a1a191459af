import type { DocumentData, DocumentReference } from "firebase/firestore";
import { serverTimestamp } from "firebase/firestore";

import type { SensorMap, Vehicle, VehicleSettings } from "@/domain/model";
import { vehicleSettingsSchema } from "@/domain/model";
import { listPositions } from "@/domain/positions";
import { getUnitNumberKey } from "@/domain/unitNumbers";
import { hasSameSettings } from "@/domain/vehicleSettings";
import { BackendError } from "@/services/ports/backendError";

import { releaseSensors } from "./bindingWrites";
import { vehicleDocumentSchema } from "./documents";
import { getReference } from "./references";
import { createNextVersion } from "./timestamps";
import type { TransactionContext } from "./transactions";
import { readDocument } from "./transactions";
import { assertNotDeleted, readSensors, readUnit, readVehicle } from "./unitReads";

export async function createVehicle(
  context: TransactionContext,
  vehicleId: string,
  settings: VehicleSettings,
): Promise<void> {
  const vehicleReference = getReference(context, "vehicles", vehicleId);
  const claimReference = getClaimReference(context, settings);
  const [storedVehicle, claim] = await Promise.all([
    readDocument(context, vehicleReference, vehicleDocumentSchema),
    context.transaction.get(claimReference),
  ]);
  if (storedVehicle) {
    assertNotDeleted(storedVehicle);
    if (hasSameSettings(storedVehicle, settings)) return;
    throw new BackendError("vehicleChanged", `Vehicle "${vehicleId}" exists with other settings`);
  }
  if (claim.exists()) throw createDuplicateError(settings);

  context.transaction.set(claimReference, { vehicleId });
  context.transaction.set(vehicleReference, {
    ...buildSettingsFields(settings),
    fleetId: context.user.fleetId,
    coupledBy: null,
    updatedAt: new Date().toISOString(),
    deletedAt: null,
    syncTimestamp: serverTimestamp(),
  });
}

export async function updateVehicle(
  context: TransactionContext,
  vehicleId: string,
  settings: VehicleSettings,
  expectedUpdatedAt: string,
): Promise<void> {
  const vehicle = await readVehicle(context, vehicleId);
  assertNotDeleted(vehicle);
  if (hasSameSettings(vehicle, settings)) return;
  if (vehicle.updatedAt !== expectedUpdatedAt) {
    const message = `updatedAt is ${vehicle.updatedAt}, expected ${expectedUpdatedAt}`;
    throw new BackendError("vehicleChanged", message);
  }
  const removedSensors = await readRemovedSensors(context, vehicle, settings);
  const removesSensors = Object.keys(removedSensors).length > 0;
  if (removesSensors || settings.type !== vehicle.type) assertNotCoupled(vehicle);

  await moveUnitNumberClaim(context, vehicle, settings);
  releaseSensors(context, vehicleId, removedSensors);
  context.transaction.update(getReference(context, "vehicles", vehicleId), {
    ...buildSettingsFields(settings),
    ...createNextVersion(vehicle),
  });
}

export async function deleteVehicle(context: TransactionContext, vehicleId: string): Promise<void> {
  const { vehicle, sensors } = await readUnit(context, vehicleId);
  if (vehicle.deletedAt) return;
  assertNotCoupled(vehicle);

  const version = createNextVersion(vehicle);
  releaseSensors(context, vehicleId, sensors);
  context.transaction.delete(getClaimReference(context, vehicle));
  context.transaction.update(getReference(context, "vehicles", vehicleId), {
    ...version,
    deletedAt: version.updatedAt,
  });
}

function readRemovedSensors(
  context: TransactionContext,
  vehicle: Vehicle,
  settings: VehicleSettings,
): Promise<SensorMap> {
  const nextPositions = listPositions(settings.axles);
  const removedPositions = listPositions(vehicle.axles).filter(
    (position) => !nextPositions.includes(position),
  );
  return readSensors(context, vehicle.id, removedPositions);
}

async function moveUnitNumberClaim(
  context: TransactionContext,
  vehicle: Vehicle,
  settings: VehicleSettings,
): Promise<void> {
  const currentReference = getClaimReference(context, vehicle);
  const nextReference = getClaimReference(context, settings);
  if (nextReference.id === currentReference.id) return;
  if ((await context.transaction.get(nextReference)).exists()) throw createDuplicateError(settings);
  context.transaction.delete(currentReference);
  context.transaction.set(nextReference, { vehicleId: vehicle.id });
}

function getClaimReference(
  context: TransactionContext,
  { unitNumber }: VehicleSettings,
): DocumentReference {
  return getReference(context, "unitNumberClaims", getUnitNumberKey(unitNumber));
}

function buildSettingsFields(settings: VehicleSettings): DocumentData {
  return {
    ...vehicleSettingsSchema.parse(settings),
    positions: listPositions(settings.axles),
    unitNumberKey: getUnitNumberKey(settings.unitNumber),
  };
}

function assertNotCoupled(vehicle: Vehicle): void {
  if (!vehicle.coupledBy) return;
  throw new BackendError("vehicleCoupled", `Vehicle "${vehicle.id}" is coupled`);
}

function createDuplicateError({ unitNumber }: VehicleSettings): BackendError {
  return new BackendError("duplicateUnitNumber", `unitNumber "${unitNumber}" is already claimed`);
}
