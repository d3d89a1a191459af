const cleanups: (() => Promise<unknown>)[] = [];

/** Runs `cleanup` when the test file ends, in reverse order of registration. */
export function registerCleanup(cleanup: () => Promise<unknown>) {
  cleanups.unshift(cleanup);
}

// Playwright has no such global, and ends its worker process itself.
globalThis.afterAll?.(async () => {
  for (const cleanup of cleanups.splice(0)) await cleanup();
});
