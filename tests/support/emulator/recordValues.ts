import { EventEmitter, once } from "node:events";

import type { Observer, Unsubscribe } from "@/services/ports/subscription";

import { registerCleanup } from "./cleanup";

/** Starts a watcher and records what it delivers. */
export function recordValues<Value>(watch: (observer: Observer<Value>) => Unsubscribe) {
  const events = new EventEmitter();
  const values: Value[] = [];
  let streamError: Error | undefined;
  const unsubscribe = watch({
    onValue(value) {
      values.push(value);
      events.emit("change");
    },
    onError(error) {
      streamError = error;
      events.emit("change");
    },
  });
  registerCleanup(async () => unsubscribe());

  return {
    values,
    /** Resolves to the first value, past or future, that satisfies `predicate`. */
    async waitForValue(predicate: (value: Value) => boolean = () => true) {
      while (!values.some(predicate)) {
        if (streamError) throw streamError;
        await once(events, "change");
      }
      return values.find(predicate) as Value;
    },
  };
}
