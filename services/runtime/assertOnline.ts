import { BackendError } from "@/services/ports/backendError";
import type { DeviceStore } from "@/services/runtime/deviceStore";

/** Throws "unavailable" at once where a request would only reach its timeout. */
export function assertOnline(device: DeviceStore): void {
  if (!device.getState().isOnline) throw new BackendError("unavailable", "isOnline is false");
}
