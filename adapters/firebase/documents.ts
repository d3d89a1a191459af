import type { DocumentSnapshot } from "firebase/firestore";
import { Timestamp } from "firebase/firestore";
import { z } from "zod";

import { vehicleSchema } from "@/domain/model";
import { BackendError } from "@/services/ports/backendError";
import type { Logger } from "@/services/ports/system";

import { convertToMicroseconds } from "./timestamps";

export const vehicleDocumentSchema = vehicleSchema.extend({
  syncTimestamp: z.instanceof(Timestamp).transform(convertToMicroseconds),
});

export const bindingSchema = z.object({
  vehicleId: z.string(),
  position: z.string(),
  sensorId: z.string(),
});

export const claimSchema = z.object({ vehicleId: z.string() });

export const openCouplingSchema = z.object({ couplingId: z.string() });

/** Returns null for an absent document and throws for a malformed one. */
export function parseDocument<Value>(
  snapshot: DocumentSnapshot,
  schema: z.ZodType<Value>,
): Value | null {
  if (!snapshot.exists()) return null;
  const result = schema.safeParse({ ...snapshot.data(), id: snapshot.id });
  if (result.success) return result.data;
  const issues = z.prettifyError(result.error);
  throw new BackendError("unknown", `Document "${snapshot.ref.path}" is malformed: ${issues}`);
}

/** Logs and omits each malformed document, so that it cannot hide the others. */
export function parseValidDocuments<Value>(
  snapshots: readonly DocumentSnapshot[],
  schema: z.ZodType<Value>,
  logger: Logger,
): Value[] {
  return snapshots.flatMap((snapshot) => {
    try {
      return parseDocument(snapshot, schema) ?? [];
    } catch (error) {
      logger.logError(`Omitted document "${snapshot.ref.path}"`, error);
      return [];
    }
  });
}
