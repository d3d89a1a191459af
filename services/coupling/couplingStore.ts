import { createStore, type StoreApi } from "zustand/vanilla";
import type { UserContext } from "@/services/createCoreServices";
import type { FleetCache } from "@/services/fleet/FleetCache";
import type { FleetSync } from "@/services/fleet/FleetSync";
import type { DriverRepository } from "@/services/ports/driverRepository";
import {
  getDriverStorage,
  type CouplingState,
  type CurrentCoupling,
} from "@/services/storage/storageSchema";
import type { SyncQueue } from "@/services/sync/SyncQueue";

export type CouplingStore = StoreApi<CouplingState>;

/** What the services in this directory share. */
export interface CouplingContext extends UserContext {
  couplingStore: CouplingStore;
  repository: DriverRepository;
  fleet: FleetCache;
  fleetSync: FleetSync;
  syncQueue: SyncQueue;
}

/** Creates the store of the driver's coupling, which saves each change to the phone. */
export function createCouplingStore(
  context: UserContext,
  storedState: CouplingState | null,
): CouplingStore {
  const store = createStore<CouplingState>(() => storedState ?? { current: null, lastUsed: null });
  const item = getDriverStorage(context.user).coupling;
  context.scope.addCleanup(
    store.subscribe(() => context.localStore.writeItem(item, store.getState())),
  );
  return store;
}

/** Applies `changes` to the current coupling, if there is one. */
export function updateCurrentCoupling(
  store: CouplingStore,
  changes: Partial<CurrentCoupling>,
): void {
  const { current } = store.getState();
  if (current) store.setState({ current: { ...current, ...changes } });
}
