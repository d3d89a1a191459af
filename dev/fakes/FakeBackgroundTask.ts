import type { BackgroundTask } from "@/services/ports/backgroundTask";
import type { Unsubscribe } from "@/services/ports/subscription";
import { Emitter } from "@/services/runtime/Emitter";
import type { PhoneEnvironment } from "./phoneEnvironment";

const LOCATION_INTERVAL_MS = 15_000;

export class FakeBackgroundTask implements BackgroundTask {
  private readonly events = new Emitter<void>();
  private cancelNextEvent: Unsubscribe | null = null;

  constructor(private readonly environment: PhoneEnvironment) {}

  isRunning(): boolean {
    return this.cancelNextEvent !== null;
  }

  startTask(): Promise<void> {
    if (this.environment.store.getState().isTaskStartRefused) {
      return Promise.reject(new Error("The system refused to start the foreground service"));
    }
    this.scheduleNextEvent();
    return Promise.resolve();
  }

  stopTask(): Promise<void> {
    this.stopEvents();
    return Promise.resolve();
  }

  watchEvents(listener: () => void): Unsubscribe {
    return this.environment.process.subscribe(this.events, listener);
  }

  /** Stops the task as the system does: without telling the app. */
  stopEvents(): void {
    this.cancelNextEvent?.();
    this.cancelNextEvent = null;
  }

  private scheduleNextEvent(): void {
    this.stopEvents();
    this.cancelNextEvent = this.environment.systemClock.startTimeout(() => {
      this.scheduleNextEvent();
      this.events.emit();
    }, LOCATION_INTERVAL_MS);
  }
}
