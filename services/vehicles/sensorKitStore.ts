import { createStore, type StoreApi } from "zustand/vanilla";

interface SensorKit {
  sensorIds: readonly string[];
}

/** The IDs of the last QR code that held several. They stay available for any position. */
export type SensorKitStore = StoreApi<SensorKit>;

export function createSensorKitStore(): SensorKitStore {
  return createStore<SensorKit>(() => ({ sensorIds: [] }));
}
