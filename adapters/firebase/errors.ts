import { FirebaseError } from "firebase/app";

import type { BackendErrorCode } from "@/services/ports/backendError";
import { BackendError } from "@/services/ports/backendError";

const ERROR_CODES_BY_STATUS: Record<string, BackendErrorCode> = {
  aborted: "unavailable",
  cancelled: "unavailable",
  "deadline-exceeded": "unavailable",
  internal: "unavailable",
  "resource-exhausted": "unavailable",
  unauthenticated: "unavailable",
  unavailable: "unavailable",
  // Firestore gives this status to a transport failure that has no status of its own.
  unknown: "unavailable",
  "not-found": "notFound",
  "permission-denied": "permissionDenied",
};

/** Converts a failure of Firestore or of a callable function. */
export function convertError(error: unknown): BackendError {
  if (error instanceof BackendError) return error;
  // An internal SDK failure is not a refusal by the server, so the write must stay queued.
  if (!(error instanceof FirebaseError)) return new BackendError("unavailable", String(error));
  const message = `${error.code}: ${error.message}`;
  // An Auth error means that the ID token was not refreshed, so the request was never sent.
  if (error.code.startsWith("auth/")) return new BackendError("unavailable", message);
  const status = error.code.replace("functions/", "");
  return new BackendError(ERROR_CODES_BY_STATUS[status] ?? "unknown", message);
}

/** Calls `request` synchronously and rejects only with a BackendError. */
export async function runRequest<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await request();
  } catch (error) {
    throw convertError(error);
  }
}
