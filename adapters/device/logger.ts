import type { Logger } from "@/services/ports/system";

/** React Native forwards the console to logcat and the iOS system log, in release builds too. */
export const logger: Logger = {
  logError: (message, error) => console.error(message, error),
};
