import type { ReactNode } from "react";
import { NoticeStrip } from "@/components/NoticeStrip";
import { useServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";

export function OfflineEditStrip(): ReactNode {
  const isOnline = useStoreValue(useServices().device, (state) => state.isOnline);
  if (isOnline) return null;
  return (
    <NoticeStrip
      variant="warn"
      icon="cloud-off-outline"
      message="Offline. Saving needs a connection."
    />
  );
}
