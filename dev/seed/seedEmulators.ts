import { deleteApp, initializeApp } from "firebase-admin/app";

import { EMULATOR_PROJECT_ID } from "@/dev/emulatorConfig";
import { createFleet, createUser, setUserDisabled } from "@/functions/src/accounts/accounts";

import { assertLoopbackEmulators } from "./assertLoopbackEmulators";
import { EMPTY_FLEET, SEED_FLEET, TEST_LOGINS } from "./logins";
import { SEED_UNITS } from "./units";
import { writeUnits } from "./writeUnits";

/** Writes the fleets, test logins and units to emulators that do not hold them yet. */
export async function seedEmulators(): Promise<void> {
  assertLoopbackEmulators(process.env);
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID }, "seed");
  try {
    await createFleet(app, SEED_FLEET);
    await createFleet(app, EMPTY_FLEET);
    for (const { user, password } of Object.values(TEST_LOGINS)) {
      await createUser(app, { ...user, password });
      if (user.disabled) await setUserDisabled(app, user.id, true);
    }
    await writeUnits(app, SEED_UNITS, TEST_LOGINS.admin.user.id);
  } finally {
    await deleteApp(app);
  }
}
