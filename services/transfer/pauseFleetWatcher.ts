import type { AdminContext } from "@/services/createAdminServices";

/** Stops following the fleet's changes until the returned function is called. */
export function pauseFleetWatcher({ fleetSync, scope }: AdminContext): () => void {
  // Any stop function of a LiveQuery stops it until the next `startQuery`.
  const stopQuery = fleetSync.changeQuery.startQuery();
  stopQuery();
  return () => {
    if (scope.isActive()) scope.addCleanup(fleetSync.changeQuery.startQuery());
  };
}
