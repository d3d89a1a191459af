import { createDeviceAdapters } from "@/adapters/device/createDeviceAdapters";
import { DEFAULT_BLUETOOTH_CONFIG } from "@/domain/advertisement";
import { createCoreServices } from "@/services/createCoreServices";
import type { Backend } from "@/services/ports/backend";
import { flushNativeCalls } from "./nativeCalls";
import { fakePermissions } from "./permissions";

/** Starts the core services and the location task on the real device adapters, with no backend. */
export async function startCoreServices() {
  fakePermissions.answers = { bluetooth: "granted", location: "granted" };
  const core = createCoreServices({
    ...createDeviceAdapters(DEFAULT_BLUETOOTH_CONFIG),
    logger: { logError: jest.fn() },
    backend: {} as Backend,
  });
  await core.permissions.refreshReport();
  await core.adapters.backgroundTask.startTask();
  await flushNativeCalls();
  return core;
}
