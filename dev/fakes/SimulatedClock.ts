import type { Unsubscribe } from "@/services/ports/subscription";
import type { Clock } from "@/services/ports/system";

interface Timeout {
  time: number;
  callback: () => void;
}

/** Resolves after every promise continuation that is already runnable. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** A clock that moves only through `advanceTime`. */
export class SimulatedClock implements Clock {
  private readonly timeouts = new Set<Timeout>();

  constructor(private time: number) {}

  getTime(): number {
    return this.time;
  }

  startTimeout(callback: () => void, delayMs: number): Unsubscribe {
    const timeout = { time: this.time + delayMs, callback };
    this.timeouts.add(timeout);
    return () => void this.timeouts.delete(timeout);
  }

  /** Runs the timeouts of the next `durationMs` in order, settling promises after each. */
  async advanceTime(durationMs: number): Promise<void> {
    const endTime = this.time + durationMs;
    await flushPromises();
    let timeout = this.findNextTimeout(endTime);
    while (timeout) {
      this.timeouts.delete(timeout);
      this.time = timeout.time;
      timeout.callback();
      await flushPromises();
      timeout = this.findNextTimeout(endTime);
    }
    this.time = endTime;
  }

  private findNextTimeout(endTime: number): Timeout | undefined {
    let next: Timeout | undefined;
    for (const timeout of this.timeouts) {
      if (timeout.time <= endTime && timeout.time < (next?.time ?? Infinity)) next = timeout;
    }
    return next;
  }
}
