import type { ReactNode } from "react";
import { NoticeStrip } from "@/components/NoticeStrip";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";
import type { FleetCache } from "@/services/fleet/FleetCache";
import type { Refusal } from "@/services/storage/storageSchema";

const REFUSAL_REASONS: Record<string, string> = {
  rotationConflict: "someone else changed its sensors",
  permissionDenied: "the unit is not coupled to you",
  notFound: "the unit is no longer in your fleet",
};

function formatRefusal({ operation, errorCode }: Refusal, fleet: FleetCache): string {
  const reason = REFUSAL_REASONS[errorCode] ?? "the server refused it";
  const getUnitNumber = (vehicleId: string): string =>
    fleet.getUnit(vehicleId)?.vehicle.unitNumber ?? "your unit";
  if (operation.type === "saveRotation") {
    const { vehicleId, fromPosition, toPosition } = operation.rotation;
    return `The rotation on ${getUnitNumber(vehicleId)} was not saved: ${reason}. Report ${fromPosition} and ${toPosition} to an admin.`;
  }
  if (operation.type === "saveAlarm") {
    const { vehicleId, position } = operation.alarm;
    return `An alarm on ${getUnitNumber(vehicleId)} was not saved: ${reason}. Report ${position} to an admin.`;
  }
  return `A coupling change was not saved: ${reason}. Ask an admin to check ${getUnitNumber(operation.coupling.tractorId)}.`;
}

export function RefusalNotice({ refusal }: { refusal: Refusal }): ReactNode {
  const { fleet, refusalLog } = useDriverServices();
  const message = useStoreValue(fleet.store, () => formatRefusal(refusal, fleet));
  return (
    <NoticeStrip
      variant="error"
      message={message}
      onDismiss={() => refusalLog.dismissRefusal(refusal)}
    />
  );
}
