import type { Clock } from "@/services/ports/system";
import { watchPhoneField, type PhoneEnvironment } from "./phoneEnvironment";

/** The app's clock. On Android, a timeout that is due in the background waits for the foreground. */
export function createFakeAppClock(environment: PhoneEnvironment): Clock {
  const { platform, process, store, systemClock } = environment;
  return {
    getTime: () => systemClock.getTime() + store.getState().clockOffsetMs,
    startTimeout: (callback, delayMs) => {
      const fireTimeout = process.bindCallback(() => {
        cancelTimeout();
        if (platform === "ios" || store.getState().isForeground) callback();
        else cancelTimeout = watchPhoneField(environment, "isForeground", fireTimeout);
      });
      let cancelTimeout = systemClock.startTimeout(fireTimeout, delayMs);
      return () => cancelTimeout();
    },
  };
}
