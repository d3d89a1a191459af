import type { ReactNode } from "react";
import { Badge } from "@/components/Badge";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";

export function ConnectionBadge(): ReactNode {
  const { device, syncQueue } = useDriverServices();
  const isOnline = useStoreValue(device, (state) => state.isOnline);
  const delayedCount = useStoreValue(syncQueue.store, (state) =>
    state.isRetrying ? state.operations.length : 0,
  );
  if (!isOnline) return <Badge icon="cloud-off-outline" label="Offline" />;
  if (delayedCount > 0)
    return <Badge icon="cloud-sync-outline" label={`${delayedCount} to sync`} />;
  return null;
}
