import type { App } from "firebase-admin/app";
import type { Firestore } from "firebase-admin/firestore";
import { FieldValue, getFirestore } from "firebase-admin/firestore";

import type { SensorBinding, Unit } from "@/domain/model";
import { listPositions } from "@/domain/positions";
import { getUnitNumberKey } from "@/domain/unitNumbers";

/** Writes each unit, with its bindings and claims, to the fleet that its `fleetId` names. */
export async function writeUnits(app: App, units: readonly Unit[], boundBy: string): Promise<void> {
  await Promise.all(units.map((unit) => writeUnit(getFirestore(app), unit, boundBy)));
}

async function writeUnit(firestore: Firestore, unit: Unit, boundBy: string): Promise<void> {
  const { id: vehicleId, ...vehicle } = unit.vehicle;
  const fleet = firestore.collection("fleets").doc(vehicle.fleetId);
  const unitNumberKey = getUnitNumberKey(vehicle.unitNumber);
  const boundAt = vehicle.updatedAt;
  const batch = firestore.batch();

  batch.create(fleet.collection("vehicles").doc(vehicleId), {
    ...vehicle,
    positions: listPositions(vehicle.axles),
    unitNumberKey,
    syncTimestamp: FieldValue.serverTimestamp(),
  });
  batch.create(fleet.collection("unitNumberClaims").doc(unitNumberKey), { vehicleId });
  for (const [position, sensorId] of Object.entries(unit.sensors)) {
    const binding: SensorBinding = { vehicleId, position, sensorId, boundAt, boundBy };
    batch.create(fleet.collection("bindings").doc(`${vehicleId}_${position}`), binding);
    batch.create(fleet.collection("sensorClaims").doc(sensorId), { vehicleId });
  }
  await batch.commit();
}
