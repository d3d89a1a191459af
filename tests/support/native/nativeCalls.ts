import { setImmediate } from "node:timers/promises";

/** Waits until every pending fake native call has settled, without firing a JavaScript timer. */
export async function flushNativeCalls() {
  await setImmediate();
}

/** Moves the wall clock by `durationMs` without firing a JavaScript timer. */
export function moveClock(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}
