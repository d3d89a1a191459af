import type { Timer } from "./Scheduler";

const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 60_000;

/** Starts `timer` with a delay that doubles after each consecutive failure. */
export class Backoff {
  private failureCount = 0;

  constructor(private readonly timer: Timer) {}

  scheduleRetry(): void {
    this.timer.start(Math.min(INITIAL_DELAY_MS * 2 ** this.failureCount, MAX_DELAY_MS));
    this.failureCount += 1;
  }

  isRetryPending(): boolean {
    return this.timer.isPending();
  }

  getFailureCount(): number {
    return this.failureCount;
  }

  reset(): void {
    this.failureCount = 0;
    this.timer.cancel();
  }
}
