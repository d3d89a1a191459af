import type { Vehicle } from "@/domain/model";
import type { BindingChange } from "@/services/ports/adminRepository";
import type { SensorHolder } from "@/services/ports/backendError";
import { BackendError } from "@/services/ports/backendError";

import { claimSchema } from "./documents";
import { getReference } from "./references";
import type { TransactionContext } from "./transactions";
import { readDocument } from "./transactions";
import { readUnit } from "./unitReads";

/** Rejects with "duplicateSensor" if `changes` bind a claimed sensor, or one sensor twice. */
export async function assertSensorsUnclaimed(
  context: TransactionContext,
  { unitNumber }: Vehicle,
  changes: readonly BindingChange[],
): Promise<void> {
  const newHolders = new Map<string, SensorHolder>();
  for (const { position, sensorId } of changes) {
    if (!sensorId) continue;
    const holder = newHolders.get(sensorId) ?? (await readHolder(context, sensorId));
    if (holder) {
      const message = `Sensor ${sensorId} is bound to ${holder.position} of "${holder.unitNumber}"`;
      throw new BackendError("duplicateSensor", message, holder);
    }
    newHolders.set(sensorId, { sensorId, unitNumber, position });
  }
}

async function readHolder(
  context: TransactionContext,
  sensorId: string,
): Promise<SensorHolder | null> {
  const reference = getReference(context, "sensorClaims", sensorId);
  const claim = await readDocument(context, reference, claimSchema);
  if (!claim) return null;
  const { vehicle, sensors } = await readUnit(context, claim.vehicleId);
  const position = Object.keys(sensors).find((candidate) => sensors[candidate] === sensorId);
  if (!position) throw new BackendError("unknown", `Claim "${reference.path}" has no binding`);
  return { sensorId, unitNumber: vehicle.unitNumber, position };
}
