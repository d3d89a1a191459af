import { PermissionStatus as ExpoPermissionStatus, type PermissionResponse } from "expo";
import type { PermissionStatus } from "@/services/ports/permissions";

export function convertPermissionResponse(response: PermissionResponse): PermissionStatus {
  if (response.status === ExpoPermissionStatus.GRANTED) return "granted";
  // Android sets `granted` for notifications that are permitted but turned off in the settings.
  return response.canAskAgain && !response.granted ? "requestable" : "denied";
}
