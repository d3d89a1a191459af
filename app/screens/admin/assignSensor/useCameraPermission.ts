import { useCallback, useEffect, useState } from "react";
import { useServices } from "@/hooks/useServices";
import type { CameraPermission } from "@/services/ports/camera";
import type { PermissionStatus } from "@/services/ports/permissions";

interface CameraAccess {
  /** Null until the first check, and the prompt that follows it, have finished. */
  status: PermissionStatus | null;
  requestPermission: () => void;
}

async function promptIfRequestable(permission: CameraPermission): Promise<PermissionStatus> {
  const status = await permission.getStatus();
  return status === "requestable" ? permission.requestPermission() : status;
}

/** Requests the camera on mount, and checks again whenever the app returns to the foreground. */
export function useCameraPermission(): CameraAccess {
  const { adapters, device, logger } = useServices();
  const { cameraPermission } = adapters;
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  const updateStatus = useCallback(
    (request: Promise<PermissionStatus>) => {
      request.then(setStatus, (error) => {
        logger.logError("Checking the camera permission failed", error);
        setStatus("requestable");
      });
    },
    [logger],
  );

  useEffect(() => {
    updateStatus(promptIfRequestable(cameraPermission));
    return device.subscribe((state, previous) => {
      if (state.isForeground && !previous.isForeground) updateStatus(cameraPermission.getStatus());
    });
  }, [cameraPermission, device, updateStatus]);

  return { status, requestPermission: () => updateStatus(cameraPermission.requestPermission()) };
}
