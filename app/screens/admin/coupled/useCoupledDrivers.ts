import { useEffect, useMemo } from "react";
import { useUserNames } from "@/app/screens/admin/shared/useUserNames";
import { useAdminServices } from "@/hooks/useServices";
import { useStoreState, useStoreValue } from "@/hooks/useStoreValue";
import { listCoupledDrivers, type CoupledDriver } from "@/services/oversight/coupledDrivers";
import type { BackendErrorCode } from "@/services/ports/backendError";

interface CoupledDrivers {
  /** Undefined until the server has answered. */
  drivers: CoupledDriver[] | undefined;
  isRefreshing: boolean;
  errorCode: BackendErrorCode | null;
  refreshDrivers: () => void;
}

export function useCoupledDrivers(): CoupledDrivers {
  const { fleet, oversight } = useAdminServices();
  const { couplingQuery, userQuery } = oversight;
  const userNames = useUserNames();
  const unitsById = useStoreValue(fleet.store, (state) => state.unitsById);
  const { value: couplings, isRefreshing, errorCode } = useStoreState(couplingQuery.store);
  const drivers = useMemo(
    () => couplings && listCoupledDrivers(couplings, userNames, unitsById),
    [couplings, unitsById, userNames],
  );
  useEffect(() => couplingQuery.startQuery(), [couplingQuery]);

  function refreshDrivers(): void {
    couplingQuery.refreshQuery();
    userQuery.refreshQuery();
  }

  return { drivers, isRefreshing, errorCode, refreshDrivers };
}
