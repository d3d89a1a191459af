import { BackendError } from "@/services/ports/backendError";
import type { Unsubscribe } from "@/services/ports/subscription";
import type { Clock, Logger } from "@/services/ports/system";

const REQUEST_TIMEOUT_MS = 10_000;

/** Bounds the time that a deadline loses when the wall clock is set back. */
const MAX_TICK_INTERVAL_MS = 1000;

export interface Timer {
  /** Replaces any pending deadline. */
  start(delayMs: number): void;
  cancel(): void;
  isPending(): boolean;
}

/**
 * Timers that work while Android suspends JavaScript's own. Each is a stored deadline, checked by
 * `processDeadlines` on every packet, location event and platform tick.
 */
export class Scheduler {
  private readonly deadlines = new Map<Timer, { time: number; callback: () => void }>();
  private earliestDeadline = Infinity;
  private cancelTick: Unsubscribe | null = null;
  private latestTime = -Infinity;
  private wallClockOffsetMs = 0;

  constructor(
    private readonly clock: Clock,
    private readonly logger: Logger,
  ) {}

  /** Returns epoch milliseconds that never decrease, even if the wall clock is set back. */
  getTime(): number {
    const time = this.clock.getTime() + this.wallClockOffsetMs;
    if (time < this.latestTime) this.wallClockOffsetMs += this.latestTime - time;
    else this.latestTime = time;
    return this.latestTime;
  }

  /** Converts a `getTime` value, such as `Reading.at`, to the phone's wall clock. */
  convertToWallTime(time: number): number {
    return time - this.wallClockOffsetMs;
  }

  /** Returns the wall time as the ISO string that records store. */
  getTimestamp(): string {
    return new Date(this.clock.getTime()).toISOString();
  }

  createTimer(callback: () => void): Timer {
    const timer: Timer = {
      start: (delayMs) => {
        const time = this.getTime() + delayMs;
        this.deadlines.set(timer, { time, callback });
        if (time >= this.earliestDeadline) return;
        this.earliestDeadline = time;
        this.scheduleTick();
      },
      cancel: () => void this.deadlines.delete(timer),
      isPending: () => this.deadlines.has(timer),
    };
    return timer;
  }

  /** Rejects with "unavailable" unless `request` settles within `timeoutMs`. */
  applyTimeout<Result>(request: Promise<Result>, timeoutMs = REQUEST_TIMEOUT_MS): Promise<Result> {
    return new Promise((resolve, reject) => {
      const timer = this.createTimer(() =>
        reject(new BackendError("unavailable", `No response within ${timeoutMs} ms`)),
      );
      timer.start(timeoutMs);
      request.finally(() => timer.cancel()).then(resolve, reject);
    });
  }

  processDeadlines(): void {
    const now = this.getTime();
    if (now < this.earliestDeadline) return;
    for (const [timer, { time, callback }] of this.deadlines) {
      if (time > now) continue;
      this.deadlines.delete(timer);
      this.runCallback(callback);
    }
    this.earliestDeadline = Math.min(...Array.from(this.deadlines.values(), ({ time }) => time));
    this.scheduleTick();
  }

  private runCallback(callback: () => void): void {
    try {
      callback();
    } catch (error) {
      this.logger.logError("Timer callback failed", error);
    }
  }

  private scheduleTick(): void {
    this.cancelTick?.();
    if (this.earliestDeadline === Infinity) return;
    const remainingMs = Math.max(this.earliestDeadline - this.getTime(), 0);
    this.cancelTick = this.clock.startTimeout(
      () => {
        this.processDeadlines();
        this.scheduleTick();
      },
      Math.min(remainingMs, MAX_TICK_INTERVAL_MS),
    );
  }
}
