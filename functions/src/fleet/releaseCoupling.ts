import type {
  DocumentReference,
  DocumentSnapshot,
  QueryDocumentSnapshot,
  Transaction,
} from "firebase-admin/firestore";
import { FieldValue } from "firebase-admin/firestore";

import { listVehicleIds } from "@/domain/couplings";
import type { Coupling } from "@/domain/model";
import { couplingSchema } from "@/domain/model";

/**
 * Ends the coupling `couplingId` on behalf of `endedBy`, frees its vehicles and ends their active
 * alarms. It reads before it writes, so call it before any other write of `transaction`.
 */
export async function releaseCoupling(
  transaction: Transaction,
  fleet: DocumentReference,
  { couplingId, endedBy }: { couplingId: string; endedBy: string },
): Promise<"released" | "alreadyEnded" | "notFound"> {
  const snapshot = await transaction.get(fleet.collection("couplings").doc(couplingId));
  if (!snapshot.exists) return "notFound";
  const coupling = couplingSchema.parse({ ...snapshot.data(), id: couplingId });
  if (coupling.endedAt) return "alreadyEnded";

  const [openCoupling, vehicles, alarms] = await Promise.all([
    transaction.get(fleet.collection("openCouplings").doc(coupling.driverId)),
    getHeldVehicles(transaction, fleet, coupling),
    getActiveAlarms(transaction, fleet, coupling),
  ]);

  const endedAt = new Date().toISOString();
  transaction.update(snapshot.ref, { endedAt, endedBy });
  if (openCoupling.get("couplingId") === couplingId) transaction.delete(openCoupling.ref);
  for (const { ref } of vehicles) {
    transaction.update(ref, { coupledBy: null, syncTimestamp: FieldValue.serverTimestamp() });
  }
  for (const { ref } of alarms) transaction.update(ref, { endedAt });
  return "released";
}

async function getHeldVehicles(
  transaction: Transaction,
  fleet: DocumentReference,
  coupling: Coupling,
): Promise<DocumentSnapshot[]> {
  const references = listVehicleIds(coupling).map((id) => fleet.collection("vehicles").doc(id));
  const vehicles = await transaction.getAll(...references);
  // The rules allow one open coupling per driver, so `coupledBy` identifies the coupling.
  return vehicles.filter((vehicle) => vehicle.get("coupledBy") === coupling.driverId);
}

async function getActiveAlarms(
  transaction: Transaction,
  fleet: DocumentReference,
  coupling: Coupling,
): Promise<QueryDocumentSnapshot[]> {
  // Not filtered by couplingId: a tractor's alarm keeps its first one across a trailer change.
  const query = fleet
    .collection("alarms")
    .where("driverId", "==", coupling.driverId)
    .where("vehicleId", "in", listVehicleIds(coupling))
    .where("clearedAt", "==", null)
    .where("endedAt", "==", null);
  return (await transaction.get(query)).docs;
}
