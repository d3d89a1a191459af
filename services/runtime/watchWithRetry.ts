import type { CoreServices } from "@/services/createCoreServices";
import type { Observer, Unsubscribe } from "@/services/ports/subscription";
import { Backoff } from "./Backoff";

interface WatchOptions<Value> {
  /** Identifies the watcher in the log. */
  name: string;
  subscribe: (observer: Observer<Value>) => Unsubscribe;
  /** Calls never overlap. A rejection counts as a failure of the stream. */
  onValue: (value: Value) => void | Promise<void>;
  onError?: (error: unknown) => void;
}

/** Keeps a backend stream open: after a failure it subscribes again, with backoff. */
export function watchWithRetry<Value>(
  { scheduler, logger }: Pick<CoreServices, "scheduler" | "logger">,
  options: WatchOptions<Value>,
): Unsubscribe {
  let closeStream: Unsubscribe;
  const backoff = new Backoff(scheduler.createTimer(openStream));

  function openStream(): void {
    let isOpen = true;
    let delivery = Promise.resolve();

    async function deliverValue(value: Value): Promise<void> {
      if (isOpen) await options.onValue(value);
      if (isOpen) backoff.reset();
    }

    function handleError(error: unknown): void {
      if (!isOpen) return;
      closeStream();
      backoff.scheduleRetry();
      logger.logError(`Watcher "${options.name}" failed`, error);
      options.onError?.(error);
    }

    const unsubscribe = options.subscribe({
      onValue: (value) => {
        delivery = delivery.then(() => deliverValue(value)).catch(handleError);
      },
      onError: (error) => {
        delivery = delivery.then(() => handleError(error));
      },
    });
    closeStream = () => {
      if (isOpen) unsubscribe();
      isOpen = false;
    };
  }

  openStream();
  return () => {
    backoff.reset();
    closeStream();
  };
}
