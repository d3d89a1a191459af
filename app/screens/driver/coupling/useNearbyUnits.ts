import { useCallback, useEffect, useState } from "react";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";
import type { NearbyStatuses } from "@/services/nearby/NearbyUnits";

export interface NearbyView {
  statuses: NearbyStatuses;
  /** The units under "Near you": `statuses`, or their snapshot while the order is frozen. */
  listedStatuses: NearbyStatuses;
  /** Keeps every row at its index, so that none moves while the driver is using the list. */
  freezeOrder: () => void;
  unfreezeOrder: () => void;
}

/** Scans for the fleet's sensors while the component is mounted. */
export function useNearbyUnits(): NearbyView {
  const { nearbyUnits } = useDriverServices();
  const statuses = useStoreValue(nearbyUnits.store, (state) => state.statuses);
  const [snapshot, setSnapshot] = useState<NearbyStatuses | null>(null);

  useEffect(() => nearbyUnits.startDiscovery(), [nearbyUnits]);

  const freezeOrder = useCallback(() => {
    const currentStatuses = nearbyUnits.store.getState().statuses;
    setSnapshot((previous) => previous ?? currentStatuses);
  }, [nearbyUnits]);

  return {
    statuses,
    listedStatuses: snapshot ?? statuses,
    freezeOrder,
    unfreezeOrder: () => setSnapshot(null),
  };
}
