import type { CoreServices } from "@/services/createCoreServices";
import type { Observer, Unsubscribe } from "@/services/ports/subscription";
import { assertOnline } from "@/services/runtime/assertOnline";

const RESPONSE_TIMEOUT_MS = 30_000;

/** Resolves to the first server-confirmed value of a watcher, then stops the watcher. */
export async function readFirstValue<Value>(
  { device, scheduler }: CoreServices,
  subscribe: (observer: Observer<Value>) => Unsubscribe,
): Promise<Value> {
  assertOnline(device);
  let unsubscribe: Unsubscribe | undefined;
  const firstValue = new Promise<Value>((onValue, onError) => {
    unsubscribe = subscribe({ onValue, onError });
  });
  try {
    return await scheduler.applyTimeout(firstValue, RESPONSE_TIMEOUT_MS);
  } finally {
    unsubscribe?.();
  }
}
