import type { Position } from "@/domain/model";

export type BackendErrorCode =
  /** No connection, a timeout or a transient server fault. The write may still commit. */
  | "unavailable"
  | "permissionDenied"
  | "notFound"
  | "invalidCredential"
  | "userDisabled"
  | "profileMissing"
  | "tooManyRequests"
  /** Another driver holds a unit of the coupling. */
  | "couplingConflict"
  /** The driver has a newer open coupling, made on another phone. */
  | "couplingSuperseded"
  | "rotationConflict"
  /** The vehicle's `updatedAt` differs from the value that the caller loaded. */
  | "vehicleChanged"
  /** The change is not allowed while `coupledBy` is set. */
  | "vehicleCoupled"
  | "duplicateUnitNumber"
  | "duplicateSensor"
  | "unknown";

export interface SensorHolder {
  sensorId: string;
  unitNumber: string;
  position: Position;
}

/** The only error type that a backend method rejects with. */
export class BackendError extends Error {
  readonly code: BackendErrorCode;
  /** Set when `code` is "duplicateSensor". */
  readonly holder: SensorHolder | null;

  constructor(code: BackendErrorCode, message: string, holder: SensorHolder | null = null) {
    super(message);
    this.name = "BackendError";
    this.code = code;
    this.holder = holder;
  }
}

export function getErrorCode(error: unknown): BackendErrorCode {
  return error instanceof BackendError ? error.code : "unknown";
}
