import { useScanBlocker } from "@/hooks/useScanBlocker";
import { useServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";

/** Returns the most serious consequence of a missing permission or system switch, if any. */
export function usePermissionProblem(): string | null {
  const statuses = useStoreValue(useServices().permissions.store, ({ report }) => report?.statuses);
  const blocker = useScanBlocker();
  if (!statuses) return "Not checked yet";
  if (blocker && blocker !== "scanFailing") return "Sensors cannot be read";
  if (statuses.backgroundLocation !== "granted") return "No screen-off warnings";
  if (statuses.notifications !== "granted") return "Notifications are off";
  return null;
}
