import type { ReactNode } from "react";
import { Notice } from "@/components/Notice";
import { useServices } from "@/hooks/useServices";

/** States the limits of background scanning on iOS, and renders nothing on Android. */
export function IosBackgroundNotice(): ReactNode {
  const { adapters } = useServices();
  if (adapters.platform !== "ios") return null;
  return (
    <Notice
      title="Screen-off warnings are best effort"
      message="iPhone can delay or drop sensor readings in the background. Keep Live Monitor open while you drive."
    />
  );
}
