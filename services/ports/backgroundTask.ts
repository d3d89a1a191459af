import type { Unsubscribe } from "./subscription";

/** The location task that keeps the process alive. Coordinates never leave the adapter. */
export interface BackgroundTask {
  /** Starts or restarts the task. Rejects on Android unless the app is in the foreground. */
  startTask(): Promise<void>;
  /** Does nothing if the task is not registered. */
  stopTask(): Promise<void>;
  /** Calls `listener` on each location event, about every 15 s. */
  watchEvents(listener: () => void): Unsubscribe;
}
