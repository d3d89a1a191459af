import { z } from "zod";
import { alarmProgressSchema } from "@/domain/alarmLifecycle";
import {
  alarmSchema,
  couplingSchema,
  prefsSchema,
  readingSchema,
  rotationLogSchema,
  unitSchema,
  userSchema,
} from "@/domain/model";
import type { Prefs, Unit, User } from "@/domain/model";
import type { StoredCollection, StoredItem } from "./LocalStore";

// Everything that the app stores on the phone. An incompatible change to any schema here needs a
// new key prefix and a migration from the previous one.
const KEY_PREFIX = "haulgauge/v1";

const fleetCursorSchema = z.object({
  syncTimestamp: z.number(),
  /** Fewer cached units than this means that entries were lost, and the cursor is invalid. */
  unitCount: z.number(),
});

const currentCouplingSchema = z.object({
  coupling: couplingSchema,
  status: z.enum(["pending", "confirmed", "rejected"]),
  rejectionReason: z.enum(["conflict", "released", "refused"]).nullable(),
  /** A copy with queued rotations applied, so that monitoring starts before the fleet loads. */
  units: z.array(unitSchema),
});
export type CurrentCoupling = z.infer<typeof currentCouplingSchema>;

const couplingStateSchema = z.object({
  current: currentCouplingSchema.nullable(),
  /** The most recently ended coupling. */
  lastUsed: couplingSchema.nullable(),
});
export type CouplingState = z.infer<typeof couplingStateSchema>;

const checkpointSchema = z.object({
  /** The time of the write on the scheduler's clock, which the other times here also use. */
  savedAt: z.number(),
  savedAtWallTime: z.number(),
  /** Null if the driver stopped monitoring. */
  heartbeatAt: z.number().nullable(),
  /** The duration of an outage that the driver has not dismissed. */
  outageMs: z.number().nullable(),
  readings: z.array(readingSchema),
  alarms: z.array(alarmProgressSchema),
});
export type Checkpoint = z.infer<typeof checkpointSchema>;

const syncOperationSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("saveAlarm"), alarm: alarmSchema }),
  z.object({ type: z.literal("saveRotation"), rotation: rotationLogSchema }),
  z.object({
    type: z.literal("openCoupling"),
    coupling: couplingSchema,
    previousCouplingId: z.string().nullable(),
  }),
  z.object({
    type: z.literal("saveRejectedCoupling"),
    coupling: couplingSchema,
    previousCouplingId: z.string().nullable(),
  }),
  z.object({
    type: z.literal("endCoupling"),
    coupling: couplingSchema,
    endedAt: z.string(),
    /** The vehicles that the next coupling keeps. Their alarms stay active. */
    retainedVehicleIds: z.array(z.string()).optional(),
  }),
]);
export type SyncOperation = z.infer<typeof syncOperationSchema>;

const queueEntrySchema = z.object({ sequence: z.number(), operation: syncOperationSchema });
export type QueueEntry = z.infer<typeof queueEntrySchema>;

const refusalSchema = z.object({ operation: syncOperationSchema, errorCode: z.string() });
export type Refusal = z.infer<typeof refusalSchema>;

export const PREFS_ITEM: StoredItem<Prefs> = { key: `${KEY_PREFIX}/prefs`, schema: prefsSchema };
export const SESSION_ITEM: StoredItem<User> = { key: `${KEY_PREFIX}/session`, schema: userSchema };

export interface FleetStorage {
  units: StoredCollection<Unit>;
  cursor: StoredItem<z.infer<typeof fleetCursorSchema>>;
}

export function getFleetStorage(fleetId: string): FleetStorage {
  const prefix = `${KEY_PREFIX}/fleets/${fleetId}`;
  return {
    units: { keyPrefix: `${prefix}/units/`, schema: unitSchema },
    cursor: { key: `${prefix}/cursor`, schema: fleetCursorSchema },
  };
}

interface DriverStorage {
  coupling: StoredItem<CouplingState>;
  checkpoint: StoredItem<Checkpoint>;
  queue: StoredCollection<QueueEntry>;
  refusals: StoredItem<Refusal[]>;
}

export function getDriverStorage(driver: User): DriverStorage {
  const prefix = `${KEY_PREFIX}/fleets/${driver.fleetId}/drivers/${driver.id}`;
  return {
    coupling: { key: `${prefix}/coupling`, schema: couplingStateSchema },
    checkpoint: { key: `${prefix}/checkpoint`, schema: checkpointSchema },
    queue: { keyPrefix: `${prefix}/queue/`, schema: queueEntrySchema },
    refusals: { key: `${prefix}/refusals`, schema: z.array(refusalSchema) },
  };
}
