import { useState, type PropsWithChildren, type ReactNode } from "react";
import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { extractSensorIds } from "@/domain/sensorIds";
import { useAdminServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";
import { ScanDeduplicator } from "@/services/vehicles/ScanDeduplicator";
import { formatTireName } from "./formatTireName";
import { KitSensorList } from "./KitSensorList";
import type { SelectionTabProps } from "./sensorSelection";
import { useCameraPermission } from "./useCameraPermission";
import { Viewfinder } from "./Viewfinder";

/** `children` is the ID field, which a scan fills. */
export function QrTab({
  position,
  selectedId,
  onSelect,
  children,
}: PropsWithChildren<SelectionTabProps>): ReactNode {
  const { permissions, scheduler, sensorKit } = useAdminServices();
  const { status, requestPermission } = useCameraPermission();
  const hasKit = useStoreValue(sensorKit, (kit) => kit.sensorIds.length > 0);
  const [deduplicator] = useState(() => new ScanDeduplicator(scheduler));
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isIdMissing, setIsIdMissing] = useState(false);

  function handleScan(content: string): void {
    if (!deduplicator.acceptScan(content)) return;
    const sensorIds = extractSensorIds(content);
    setIsIdMissing(sensorIds.length === 0);
    if (sensorIds.length > 1) {
      sensorKit.setState({ sensorIds });
      if (selectedId && !sensorIds.includes(selectedId)) onSelect(null);
    } else if (sensorIds[0]) {
      onSelect(sensorIds[0]);
    }
  }

  if (status === "requestable" || status === "denied") {
    return (
      <EmptyState
        illustration="cameraBlocked"
        title="Camera is not allowed"
        message="Allow the camera to scan a sensor's QR code, or type its ID on the Manual tab."
        action={
          status === "requestable"
            ? { label: "Allow camera", onPress: requestPermission }
            : { label: "Open system settings", onPress: () => permissions.openSettings("app") }
        }
      />
    );
  }
  if (hasCameraFailed) {
    return (
      <EmptyState
        illustration="cameraBlocked"
        title="The camera did not start"
        message="Close any other app that is using it, or type the ID on the Manual tab."
        action={{ label: "Try again", icon: "refresh", onPress: () => setHasCameraFailed(false) }}
      />
    );
  }
  return (
    <>
      <Viewfinder
        caption={`Scan the sensor for ${formatTireName(position)}`}
        size={hasKit ? "compact" : "regular"}
        isCameraAllowed={status === "granted"}
        onScan={handleScan}
        onError={() => setHasCameraFailed(true)}
      />
      {isIdMissing && (
        <Notice
          variant="warn"
          message="That QR code has no sensor ID."
          onDismiss={() => setIsIdMissing(false)}
        />
      )}
      {children}
      <KitSensorList selectedId={selectedId} onSelect={onSelect} />
    </>
  );
}
