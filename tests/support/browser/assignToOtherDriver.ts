import { FieldValue } from "firebase-admin/firestore";

/** Marks `vehicleId` as coupled by the second driver of `fleet`. */
export async function assignToOtherDriver(fleet, vehicleId) {
  await fleet.writeDocument(`vehicles/${vehicleId}`, {
    coupledBy: fleet.otherDriver.id,
    syncTimestamp: FieldValue.serverTimestamp(),
  });
}
