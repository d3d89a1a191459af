import type { ReactNode } from "react";
import { NoticeStrip } from "@/components/NoticeStrip";
import type { BackendErrorCode } from "@/services/ports/backendError";

interface StaleListStripProps {
  errorCode: BackendErrorCode | null;
  onRetry: () => void;
}

/** Warns that a list shows its last result because its query is failing with `errorCode`. */
export function StaleListStrip({ errorCode, onRetry }: StaleListStripProps): ReactNode {
  if (!errorCode) return null;
  const isOffline = errorCode === "unavailable";
  return (
    <NoticeStrip
      variant="warn"
      icon={isOffline ? "cloud-off-outline" : undefined}
      message={`${isOffline ? "Offline" : "Could not update"}. This may be out of date.`}
      action={{ label: "Try again", onPress: onRetry }}
    />
  );
}
