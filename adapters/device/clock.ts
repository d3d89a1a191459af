import type { Clock } from "@/services/ports/system";

export const clock: Clock = {
  getTime: () => Date.now(),
  startTimeout(callback, delayMs) {
    const timeout = setTimeout(callback, delayMs);
    return () => clearTimeout(timeout);
  },
};
