import { TEST_LOGINS } from "@/dev/seed/logins";
import { TRAILER_ID } from "@/tests/support/TestApp";
import { STEP_ACTIONS } from "./stepActions";
import { TracedApp } from "./TracedApp";

const STEP_DURATION_MS = 200;

const INITIAL_STEP = { type: "coupleUnits", trailerIds: [TRAILER_ID] };

/** Removes every fault and allows time for the longest timeout and backoff. */
const RECOVERY_STEPS = [
  { type: "setStorageFault", storageFault: "none" },
  { type: "setLinkFault", fault: "none" },
  { type: "setOnline", isOnline: true },
  { type: "setForeground", isForeground: true },
  { type: "signIn" },
  { type: "advanceTime", durationMs: 130_000 },
];

/** Runs `steps` on a coupled driver's phone, lets it recover, and returns the traced app. */
export async function runSequence(steps) {
  const app = new TracedApp();
  await app.signIn(TEST_LOGINS.driver);
  for (const step of [INITIAL_STEP, ...steps, ...RECOVERY_STEPS]) await runStep(app, step);
  // A queue that was unreadable is sent at the next launch.
  if (app.hasLostState) await runStep(app, { type: "restartApp", downtimeMs: 0 });
  return app;
}

async function runStep(app, step) {
  await STEP_ACTIONS[step.type](app, step);
  await app.clock.advanceTime(STEP_DURATION_MS);
  app.recordEvent({ type: "stepEnd" });
}
