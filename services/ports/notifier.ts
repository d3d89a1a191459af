import type { Unsubscribe } from "./subscription";

export interface NotificationOptions {
  /** A later notification with the same `id` replaces this one, posted or scheduled. */
  id?: string;
  /** "alarm" has the Acknowledge action, and "silent" has no sound. Defaults to "notice". */
  kind?: "alarm" | "notice" | "silent";
  /** Makes the operating system post the notification after `delayMs`, even if the app is dead. */
  delayMs?: number;
}

/** Posts local notifications. Calls take effect in order; the adapter logs its own failures. */
export interface Notifier {
  notify(title: string, body: string, options?: NotificationOptions): void;
  /** Removes the posted or scheduled notification with `id`. */
  cancelNotification(id: string): void;
  /** Calls `listener` with the `id` of each notification whose Acknowledge action is pressed. */
  watchAcknowledgements(listener: (id: string) => void): Unsubscribe;
}
