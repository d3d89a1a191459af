import type { CollectionReference, DocumentReference, Firestore } from "firebase/firestore";
import { collection, doc } from "firebase/firestore";

import type { Position, User } from "@/domain/model";
import type { Logger } from "@/services/ports/system";

/** One user's access to their fleet. */
export interface FleetContext {
  firestore: Firestore;
  logger: Logger;
  user: User;
}

type FleetCollectionId =
  | "vehicles"
  | "bindings"
  | "sensorClaims"
  | "unitNumberClaims"
  | "couplings"
  | "openCouplings"
  | "alarms"
  | "rotationLogs";

export function getCollection(
  context: FleetContext,
  collectionId: FleetCollectionId,
): CollectionReference {
  return collection(context.firestore, "fleets", context.user.fleetId, collectionId);
}

export function getReference(
  context: FleetContext,
  collectionId: FleetCollectionId,
  documentId: string,
): DocumentReference {
  return doc(getCollection(context, collectionId), documentId);
}

export function getBindingReference(
  context: FleetContext,
  vehicleId: string,
  position: Position,
): DocumentReference {
  return getReference(context, "bindings", `${vehicleId}_${position}`);
}

export function getOpenCouplingReference(context: FleetContext): DocumentReference {
  return getReference(context, "openCouplings", context.user.id);
}
