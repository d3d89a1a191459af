import type { Scheduler, Timer } from "./Scheduler";

/** Owns the timers and subscriptions of services that end together, such as at sign-out. */
export class Scope {
  private readonly cleanups: (() => void)[] = [];
  private isDisposed = false;

  constructor(private readonly scheduler: Scheduler) {}

  isActive(): boolean {
    return !this.isDisposed;
  }

  addCleanup(cleanup: () => void): void {
    this.cleanups.push(cleanup);
  }

  /** Creates a timer that never fires after `dispose`. */
  createTimer(callback: () => void): Timer {
    return this.scheduler.createTimer(() => {
      if (this.isActive()) callback();
    });
  }

  /** Runs the cleanups in reverse order of registration. */
  dispose(): void {
    this.isDisposed = true;
    for (const cleanup of this.cleanups.splice(0).reverse()) cleanup();
  }
}
