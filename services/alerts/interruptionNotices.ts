import type { CouplingStore } from "@/services/coupling/couplingStore";
import type { CoreServices, UserContext } from "@/services/createCoreServices";
import { getScanBlocker, type ScanBlocker } from "@/services/permissions/PermissionService";
import { announceNotice } from "./notices";

type InterruptionCause = ScanBlocker | "scanFailing" | "accountDisabled" | "accountChanged";

const NOTIFICATION_ID = "monitoring-interrupted";

const CAUSE_TEXTS: Record<InterruptionCause, string> = {
  bluetoothPermission: "Haulgauge is not allowed to use Bluetooth.",
  bluetoothOff: "Bluetooth is off.",
  preciseLocation: "Haulgauge needs precise location.",
  locationOff: "Location is off.",
  scanFailing: "Bluetooth is not responding. Turn it off and on again.",
  accountDisabled: "Your account was disabled.",
  accountChanged: "Your account was changed.",
};

export function announceInterruption(core: CoreServices, cause: InterruptionCause): void {
  announceNotice(core, {
    id: NOTIFICATION_ID,
    title: "Monitoring stopped",
    text: `Tire monitoring stopped. ${CAUSE_TEXTS[cause]}`,
  });
}

/** Announces once that a coupled driver's scan is blocked or keeps failing. */
export function connectInterruptionNotices(
  context: UserContext,
  couplingStore: CouplingStore,
): void {
  const { adapters, permissions, scan, scope } = context;
  let isInterrupted = false;

  function findCause(): InterruptionCause | null {
    if (!couplingStore.getState().current) return null;
    const scanFailure = scan.store.getState().isFailing ? "scanFailing" : null;
    return getScanBlocker(permissions.store.getState()) ?? scanFailure;
  }

  function checkInterruption(): void {
    const cause = findCause();
    if (cause && !isInterrupted) announceInterruption(context, cause);
    if (!cause && isInterrupted) adapters.notifier.cancelNotification(NOTIFICATION_ID);
    isInterrupted = cause !== null;
  }

  for (const store of [couplingStore, permissions.store, scan.store]) {
    scope.addCleanup(store.subscribe(checkInterruption));
  }
  checkInterruption();
}
