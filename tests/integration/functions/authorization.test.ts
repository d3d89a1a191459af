import { getFirestore } from "firebase-admin/firestore";

import { changeRole } from "@/functions/src/accounts/accounts";
import { getAdminApp } from "@/tests/support/emulator/adminApp";
import { createTestFleet } from "@/tests/support/emulator/createTestFleet";
import { END_TIME } from "@/tests/support/emulator/records";

import { writeAlarm, writeOpenCoupling } from "./serverRecords";
import {
  createSelfRegisteredClient,
  createSignedInClient,
  createSignedOutClient,
} from "./testClient";

const app = getAdminApp();
const firestore = getFirestore(app);

const clients = {};

beforeAll(async () => {
  const fleet = await createTestFleet();
  const disabledAdmin = await fleet.addUser("admin");
  const demotedAdmin = await fleet.addUser("admin");
  await writeOpenCoupling(fleet);
  await writeAlarm(fleet, { endedAt: END_TIME });

  clients["signed-out caller"] = createSignedOutClient();
  clients["self-registered account"] = await createSelfRegisteredClient();
  clients["driver"] = await createSignedInClient(fleet.driver);
  clients["disabled admin"] = await createSignedInClient(disabledAdmin);
  clients["demoted admin"] = await createSignedInClient(demotedAdmin);

  // Both admins keep the valid ID token that they received before the change.
  await firestore.doc(`users/${disabledAdmin.id}`).update({ disabled: true });
  await changeRole(app, demotedAdmin.id, "driver");
});

describe.each([
  ["decodeVin", { vin: "3AKJHHDR1NS900137" }],
  ["endCoupling", { couplingId: "current" }],
  ["resolveAlarm", { alarmId: "alarm" }],
])("%s", (functionName, input) => {
  it.each([
    ["signed-out caller", "functions/unauthenticated"],
    ["self-registered account", "functions/permission-denied"],
    ["driver", "functions/permission-denied"],
    ["disabled admin", "functions/permission-denied"],
    ["demoted admin", "functions/permission-denied"],
  ])("refuses a %s with %s", async (caller, code) => {
    await expect(clients[caller].callFunction(functionName, input)).rejects.toMatchObject({ code });
  });
});
