import { useDriverServices } from "./useServices";
import { useStoreValue } from "./useStoreValue";

interface BackgroundLimits {
  hasTaskFailed: boolean;
  /** The number of coupled sensors that a locked phone cannot receive. */
  foregroundOnlyCount: number;
}

export function useIsCoupled(): boolean {
  return useStoreValue(useDriverServices().coupling.store, (state) => state.current !== null);
}

export function useHasOpenAlarm(): boolean {
  const { alarms } = useDriverServices().monitoring;
  return useStoreValue(alarms.store, (state) => state.alarms.length > 0);
}

export function useBackgroundLimits(): BackgroundLimits {
  const { backgroundTask, tires } = useDriverServices().monitoring;
  const hasTaskFailed = useStoreValue(backgroundTask.store, (state) => state.hasFailed);
  const foregroundOnlyCount = useStoreValue(
    tires.store,
    (state) => state.summary.foregroundOnlyCount,
  );
  return { hasTaskFailed, foregroundOnlyCount };
}
