import { BackendError, getErrorCode, type BackendErrorCode } from "@/services/ports/backendError";

export const ERROR_MESSAGES: Record<BackendErrorCode, string> = {
  unavailable: "You're offline. Check your connection and try again.",
  permissionDenied: "Your account is not allowed to do this.",
  notFound: "This is no longer in your fleet.",
  invalidCredential: "Wrong email or password.",
  userDisabled: "This account is disabled. Ask your fleet admin.",
  profileMissing: "This account is not part of a fleet yet. Ask your fleet admin.",
  tooManyRequests: "Too many attempts. Wait a few minutes and try again.",
  couplingConflict: "Unit just coupled by another driver",
  couplingSuperseded: "You coupled other units on another phone.",
  rotationConflict: "The sensors on this unit were changed by someone else.",
  vehicleChanged: "Someone else changed this vehicle.",
  vehicleCoupled: "A driver has this vehicle coupled. Release it first.",
  duplicateUnitNumber: "Another vehicle already has this unit number.",
  duplicateSensor: "This sensor is already assigned to another tire.",
  unknown: "Something went wrong. Try again.",
};

/** Returns the text that tells a user why a backend request failed with `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof BackendError && error.holder) {
    const { sensorId, unitNumber, position } = error.holder;
    return `Sensor ${sensorId} is already assigned to ${unitNumber} at ${position}.`;
  }
  return ERROR_MESSAGES[getErrorCode(error)];
}
