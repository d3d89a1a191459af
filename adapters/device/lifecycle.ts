import { AppState, type AppStateStatus } from "react-native";
import type { AppLifecycle } from "@/services/ports/system";

/**
 * iOS is "inactive" under a permission prompt or Control Center, where scans are unrestricted.
 * A headless launch starts in "background" on both platforms.
 */
function isForegroundState(state: AppStateStatus): boolean {
  return state === "active" || state === "inactive";
}

export const lifecycle: AppLifecycle = {
  isForeground: () => isForegroundState(AppState.currentState),
  watchForeground(listener) {
    let wasForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener("change", (state) => {
      const isForeground = isForegroundState(state);
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
