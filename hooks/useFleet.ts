import type { FleetUnit } from "@/services/fleet/FleetCache";
import type { BackendErrorCode } from "@/services/ports/backendError";
import { useUserServices } from "./useServices";
import { useStoreState, useStoreValue } from "./useStoreValue";

interface Fleet {
  /** Undefined while nothing is cached and the server has not answered. */
  units: readonly FleetUnit[] | undefined;
  isRefreshing: boolean;
  /** Why `units` is missing or may be out of date. */
  errorCode: BackendErrorCode | null;
  refreshFleet: () => void;
}

export function useFleet(): Fleet {
  const { fleet, fleetSync } = useUserServices();
  const { isRestored, units } = useStoreState(fleet.store);
  const { value, isRefreshing, errorCode } = useStoreState(fleetSync.changeQuery.store);
  return {
    units: units.length > 0 || value ? units : undefined,
    isRefreshing,
    errorCode: isRestored ? errorCode : null,
    refreshFleet: () => fleetSync.changeQuery.refreshQuery(),
  };
}

/** Returns the cached unit with `vehicleId`, even if it is deleted. */
export function useUnit(vehicleId: string): FleetUnit | undefined {
  return useStoreValue(useUserServices().fleet.store, (state) => state.unitsById.get(vehicleId));
}
