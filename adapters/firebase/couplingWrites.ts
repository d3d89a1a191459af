import { serverTimestamp } from "firebase/firestore";

import { listVehicleIds } from "@/domain/couplings";
import type { Coupling, Vehicle } from "@/domain/model";
import { couplingSchema } from "@/domain/model";
import { BackendError } from "@/services/ports/backendError";

import { openCouplingSchema } from "./documents";
import { getOpenCouplingReference, getReference } from "./references";
import type { TransactionContext } from "./transactions";
import { readDocument } from "./transactions";
import { assertNotDeleted, readVehicle } from "./unitReads";

export async function readOpenCoupling(context: TransactionContext): Promise<Coupling | null> {
  const reference = getOpenCouplingReference(context);
  const pointer = await readDocument(context, reference, openCouplingSchema);
  return pointer ? readCoupling(context, pointer.couplingId) : null;
}

export async function openCoupling(
  context: TransactionContext,
  coupling: Coupling,
  previousCouplingId: string | null,
): Promise<void> {
  const [storedCoupling, currentCoupling] = await Promise.all([
    readCoupling(context, coupling.id),
    readOpenCoupling(context),
  ]);
  if (storedCoupling) return;
  if (currentCoupling && currentCoupling.id !== previousCouplingId) {
    assertStartedEarlier(currentCoupling, coupling);
  }
  const vehicleIds = listVehicleIds(coupling);
  const vehicles = await Promise.all(vehicleIds.map((id) => readVehicle(context, id)));
  for (const vehicle of vehicles) assertAvailable(vehicle, coupling);

  const heldVehicleIds = currentCoupling ? listVehicleIds(currentCoupling) : [];
  const removedVehicleIds = heldVehicleIds.filter((id) => !vehicleIds.includes(id));
  const addedVehicleIds = vehicleIds.filter((id) => !heldVehicleIds.includes(id));
  if (currentCoupling) setEndedAt(context, currentCoupling.id, coupling.startedAt);
  setCoupledBy(context, removedVehicleIds, null);
  setCoupledBy(context, addedVehicleIds, context.user.id);
  createCoupling(context, coupling);
  context.transaction.set(getOpenCouplingReference(context), {
    couplingId: coupling.id,
    lastRotationId: null,
  });
}

export async function endCoupling(
  context: TransactionContext,
  couplingId: string,
  endedAt: string,
): Promise<void> {
  const coupling = await readCoupling(context, couplingId);
  // The vehicles of an ended coupling may belong to another coupling by now.
  if (!coupling || coupling.endedAt) return;
  setEndedAt(context, couplingId, endedAt);
  setCoupledBy(context, listVehicleIds(coupling), null);
  context.transaction.delete(getOpenCouplingReference(context));
}

export async function saveEndedCoupling(
  context: TransactionContext,
  coupling: Coupling,
): Promise<void> {
  if (!(await readCoupling(context, coupling.id))) createCoupling(context, coupling);
}

function readCoupling(context: TransactionContext, couplingId: string): Promise<Coupling | null> {
  return readDocument(context, getReference(context, "couplings", couplingId), couplingSchema);
}

function assertStartedEarlier(currentCoupling: Coupling, coupling: Coupling): void {
  if (currentCoupling.startedAt < coupling.startedAt) return;
  throw new BackendError(
    "couplingSuperseded",
    `Open coupling "${currentCoupling.id}" did not start before coupling "${coupling.id}"`,
  );
}

function assertAvailable(vehicle: Vehicle, coupling: Coupling): void {
  assertNotDeleted(vehicle);
  const expectedType = vehicle.id === coupling.tractorId ? "tractor" : "trailer";
  if (vehicle.type !== expectedType) {
    throw new BackendError("notFound", `Vehicle "${vehicle.id}" is not a ${expectedType}`);
  }
  if (vehicle.coupledBy && vehicle.coupledBy !== coupling.driverId) {
    throw new BackendError("couplingConflict", `Another driver holds vehicle "${vehicle.id}"`);
  }
}

function createCoupling(context: TransactionContext, coupling: Coupling): void {
  const { id, ...fields } = couplingSchema.parse(coupling);
  context.transaction.set(getReference(context, "couplings", id), { ...fields, endedBy: null });
}

function setEndedAt(context: TransactionContext, couplingId: string, endedAt: string): void {
  context.transaction.update(getReference(context, "couplings", couplingId), { endedAt });
}

function setCoupledBy(
  context: TransactionContext,
  vehicleIds: readonly string[],
  coupledBy: string | null,
): void {
  for (const vehicleId of vehicleIds) {
    const reference = getReference(context, "vehicles", vehicleId);
    context.transaction.update(reference, { coupledBy, syncTimestamp: serverTimestamp() });
  }
}
