import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useServices } from "./useServices";

/**
 * Returns the scheduler's time, which `Reading.at` uses, and renders again every `intervalMs` while
 * the screen is visible.
 */
export function useNow(intervalMs: number): number {
  const { device, scheduler } = useServices();
  const isFocused = useIsFocused();
  const [now, setNow] = useState(() => scheduler.getTime());

  useEffect(() => {
    if (!isFocused) return;
    const timer = scheduler.createTimer(updateTime);
    function updateTime(): void {
      if (!device.getState().isForeground) return;
      setNow(scheduler.getTime());
      timer.start(intervalMs);
    }
    const unsubscribe = device.subscribe(updateTime);
    updateTime();
    return () => {
      timer.cancel();
      unsubscribe();
    };
  }, [device, intervalMs, isFocused, scheduler]);

  return now;
}

/** Returns the wall time, updated once a minute, for formatting the times of records. */
export function useWallTime(): number {
  return useServices().scheduler.convertToWallTime(useNow(60_000));
}
