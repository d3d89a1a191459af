export type SerialQueue = (operation: () => Promise<unknown>) => Promise<void>;

/** Runs operations one at a time, in call order. A rejection reaches only its own caller. */
export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return async (operation) => {
    tail = tail.then(operation, operation);
    await tail;
  };
}
