import type { FieldValue } from "firebase/firestore";
import { serverTimestamp, Timestamp } from "firebase/firestore";

import type { Vehicle } from "@/domain/model";

const MICROSECONDS_PER_SECOND = 1_000_000;
const NANOSECONDS_PER_MICROSECOND = 1000;

/** Firestore stores microseconds, and their count is a safe integer until the year 2255. */
export function convertToMicroseconds({ seconds, nanoseconds }: Timestamp): number {
  return seconds * MICROSECONDS_PER_SECOND + Math.floor(nanoseconds / NANOSECONDS_PER_MICROSECOND);
}

export function convertToTimestamp(epochMicroseconds: number): Timestamp {
  const microseconds = epochMicroseconds % MICROSECONDS_PER_SECOND;
  const seconds = (epochMicroseconds - microseconds) / MICROSECONDS_PER_SECOND;
  return new Timestamp(seconds, microseconds * NANOSECONDS_PER_MICROSECOND);
}

/**
 * Returns the fields that mark a change to the settings or bindings of `vehicle`. `updatedAt` is
 * the vehicle's version, so it increases even when this phone's clock is behind.
 */
export function createNextVersion(vehicle: Vehicle): {
  updatedAt: string;
  syncTimestamp: FieldValue;
} {
  const previousTimeMs = Date.parse(vehicle.updatedAt);
  const currentTimeMs = Date.now();
  const timeMs = previousTimeMs >= currentTimeMs ? previousTimeMs + 1 : currentTimeMs;
  return { updatedAt: new Date(timeMs).toISOString(), syncTimestamp: serverTimestamp() };
}
