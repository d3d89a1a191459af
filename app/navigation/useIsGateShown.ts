import { useState } from "react";
import { useIsCoupled, useHasOpenAlarm } from "@/hooks/useDriverState";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";
import { PERMISSION_NAMES } from "@/services/ports/permissions";

/**
 * The permissions gate never opens over a coupled driver's screens. Once open, it stays when a
 * coupling is recovered from the server, as on a new phone, and gives way only to an alarm.
 */
export function useIsGateShown(): boolean {
  const { permissions, prefs } = useDriverServices();
  const isCoupled = useIsCoupled();
  const hasAlarm = useHasOpenAlarm();
  const isSkipped = useStoreValue(prefs.store, (state) => state.isBackgroundLocationSkipped);
  const requiredNames = PERMISSION_NAMES.filter(
    (name) => name !== "backgroundLocation" || !isSkipped,
  );
  const isPermissionMissing = useStoreValue(
    permissions.store,
    ({ report }) =>
      report !== null && requiredNames.some((name) => report.statuses[name] !== "granted"),
  );

  const [wasShown, setWasShown] = useState(false);
  const isShown = isPermissionMissing && !hasAlarm && (wasShown || !isCoupled);
  if (isShown !== wasShown) setWasShown(isShown);
  return isShown;
}
