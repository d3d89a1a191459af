import { getScanBlocker, type ScanBlocker } from "@/services/permissions/PermissionService";
import { useServices } from "./useServices";
import { useStoreValue } from "./useStoreValue";

export type ScanProblem = ScanBlocker | "scanFailing";

/** Returns why no sensor can be read, or null if the scan works. */
export function useScanBlocker(): ScanProblem | null {
  const { permissions, scan } = useServices();
  const blocker = useStoreValue(permissions.store, getScanBlocker);
  const isFailing = useStoreValue(scan.store, (state) => state.isFailing);
  return blocker ?? (isFailing ? "scanFailing" : null);
}
