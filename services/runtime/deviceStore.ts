import { createStore, type StoreApi } from "zustand/vanilla";
import type { Adapters } from "@/services/ports/adapters";
import type { Scheduler } from "./Scheduler";

interface DeviceState {
  isForeground: boolean;
  isOnline: boolean;
}

export type DeviceStore = StoreApi<DeviceState>;

export function createDeviceStore(adapters: Adapters, scheduler: Scheduler): DeviceStore {
  const { lifecycle, network, backend, logger } = adapters;
  const store = createStore<DeviceState>(() => ({
    isForeground: lifecycle.isForeground(),
    isOnline: true,
  }));

  lifecycle.watchForeground((isForeground) => {
    store.setState({ isForeground });
    scheduler.processDeadlines();
  });
  network.watchOnline((isOnline) => {
    if (isOnline === store.getState().isOnline) return;
    if (isOnline) {
      backend.resetConnection().catch((error) => logger.logError("resetConnection failed", error));
    }
    store.setState({ isOnline });
  });
  return store;
}
