import { createStore } from "zustand/vanilla";
import type { NotificationOptions, Notifier } from "@/services/ports/notifier";
import type { Unsubscribe } from "@/services/ports/subscription";
import { Emitter } from "@/services/runtime/Emitter";
import type { PhoneEnvironment, PostedNotification } from "./phoneEnvironment";

/** Records each posted notification as a phone output. Scheduled ones outlive the process. */
export class FakeNotifier implements Notifier {
  readonly store = createStore<{ visibleNotifications: PostedNotification[] }>(() => ({
    visibleNotifications: [],
  }));
  private readonly scheduleCancellations = new Map<string, Unsubscribe>();
  private readonly acknowledgements = new Emitter<string>();

  constructor(private readonly environment: PhoneEnvironment) {}

  notify(title: string, body: string, { id, kind, delayMs }: NotificationOptions = {}): void {
    const notification = { title, body, id, kind };
    if (id) this.cancelNotification(id);
    if (delayMs === undefined) return this.postNotification(notification);
    const cancelSchedule = this.environment.systemClock.startTimeout(
      () => this.postNotification(notification),
      delayMs,
    );
    if (id) this.scheduleCancellations.set(id, cancelSchedule);
  }

  cancelNotification(id: string): void {
    this.scheduleCancellations.get(id)?.();
    this.scheduleCancellations.delete(id);
    this.store.setState(({ visibleNotifications }) => ({
      visibleNotifications: visibleNotifications.filter((notification) => notification.id !== id),
    }));
  }

  watchAcknowledgements(listener: (id: string) => void): Unsubscribe {
    return this.environment.process.subscribe(this.acknowledgements, listener);
  }

  /** Presses the Acknowledge action of the notification with `id`. */
  pressAcknowledge(id: string): void {
    this.acknowledgements.emit(id);
  }

  private postNotification(notification: PostedNotification): void {
    this.store.setState(({ visibleNotifications }) => ({
      visibleNotifications: [...visibleNotifications, notification],
    }));
    this.environment.outputs.emit({ type: "notification", ...notification });
  }
}
