import type { Unsubscribe } from "./subscription";

export interface Clock {
  /** Returns the wall time in epoch milliseconds. It can jump in either direction. */
  getTime(): number;
  /** Starts a JavaScript timer. Android suspends these while the app is in the background. */
  startTimeout(callback: () => void, delayMs: number): Unsubscribe;
}

/** The subset of AsyncStorage that the services use. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface AppLifecycle {
  isForeground(): boolean;
  /** Calls `listener` on each change. */
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Network {
  /** Calls `listener` with the current value and on each change. */
  watchOnline(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Logger {
  logError(message: string, error: unknown): void;
}
