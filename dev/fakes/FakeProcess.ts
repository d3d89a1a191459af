import type { Unsubscribe } from "@/services/ports/subscription";
import type { Emitter } from "@/services/runtime/Emitter";

/** The app's process. Killing it cuts every callback that the fakes hold into the old services. */
export class FakeProcess {
  private generation = 0;

  killProcess(): void {
    this.generation += 1;
  }

  /** Returns a function that calls `callback` only while the current process is alive. */
  bindCallback<Arguments extends unknown[]>(
    callback: (...args: Arguments) => void,
  ): (...args: Arguments) => void {
    const { generation } = this;
    return (...args) => {
      if (generation === this.generation) callback(...args);
    };
  }

  /** Returns a promise that settles as `promise` does, unless the process is killed first. */
  bindPromise<Result>(promise: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      promise.then(this.bindCallback(resolve), this.bindCallback(reject));
    });
  }

  subscribe<Event>(emitter: Emitter<Event>, listener: (event: Event) => void): Unsubscribe {
    return emitter.subscribe(this.bindCallback(listener));
  }
}
