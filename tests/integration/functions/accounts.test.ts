import { getFirestore } from "firebase-admin/firestore";
import { randomUUID } from "node:crypto";

import {
  changeRole,
  createFleet,
  createUser,
  findUserId,
  setUserDisabled,
} from "@/functions/src/accounts/accounts";
import { getAdminApp } from "@/tests/support/emulator/adminApp";
import { createTestFleet, TEST_PASSWORD } from "@/tests/support/emulator/createTestFleet";

import { writeOpenCoupling } from "./serverRecords";
import { createEmail, createSelfRegisteredClient, createSignedInClient } from "./testClient";

const app = getAdminApp();
const firestore = getFirestore(app);

let fleet;
let newUser;

beforeEach(async () => {
  fleet = await createTestFleet();
  newUser = {
    email: createEmail(),
    password: TEST_PASSWORD,
    displayName: "Sam Lee",
    role: "driver",
    fleetId: fleet.id,
  };
});

async function readProfile(userId) {
  return (await firestore.doc(`users/${userId}`).get()).data();
}

describe("createFleet", () => {
  it("stores the trimmed name", async () => {
    const fleetId = await createFleet(app, { name: " Acme Freight " });
    expect((await firestore.doc(`fleets/${fleetId}`).get()).data()).toEqual({
      name: "Acme Freight",
    });
  });

  it("refuses an ID that is in use", async () => {
    await expect(createFleet(app, { id: fleet.id, name: "Acme" })).rejects.toThrow(
      "already exists",
    );
  });
});

describe("createUser", () => {
  it("creates an account that can sign in", async () => {
    const user = await createUser(app, newUser);
    expect((await createSignedInClient(newUser)).auth.currentUser.uid).toBe(user.id);
  });

  it("writes the profile, with the email in lower case", async () => {
    const user = await createUser(app, { ...newUser, email: newUser.email.toUpperCase() });
    expect(await readProfile(user.id)).toEqual({
      email: newUser.email,
      displayName: "Sam Lee",
      role: "driver",
      fleetId: fleet.id,
      disabled: false,
    });
  });

  it.each([
    [{ fleetId: "missing-fleet" }, 'Fleet "missing-fleet" does not exist.'],
    [{ role: "owner" }, "role: "],
    [{ displayName: " " }, "displayName: "],
  ])("creates no account for %j", async (fields, expectedMessage) => {
    await expect(createUser(app, { ...newUser, ...fields })).rejects.toThrow(expectedMessage);
    await expect(findUserId(app, newUser.email)).rejects.toThrow("No account has email");
  });

  it("deletes the account when the profile write fails", async () => {
    const id = randomUUID();
    await firestore.doc(`users/${id}`).create({});
    await expect(createUser(app, { ...newUser, id })).rejects.toThrow("ALREADY_EXISTS");
    await expect(findUserId(app, newUser.email)).rejects.toThrow("No account has email");
  });

  it("gives no profile to a self-registered account with the same email", async () => {
    const { email, uid } = (await createSelfRegisteredClient()).auth.currentUser;
    await expect(createUser(app, { ...newUser, email })).rejects.toThrow("already exists");
    expect(await readProfile(uid)).toBeUndefined();
  });
});

describe("changeRole", () => {
  it("stores the new role", async () => {
    await changeRole(app, fleet.driver.id, "admin");
    expect((await readProfile(fleet.driver.id)).role).toBe("admin");
  });

  it("refuses to promote a coupled driver", async () => {
    await writeOpenCoupling(fleet);
    await expect(changeRole(app, fleet.driver.id, "admin")).rejects.toThrow(
      'open coupling "current"',
    );
  });

  it("refuses a self-registered account", async () => {
    const { uid } = (await createSelfRegisteredClient()).auth.currentUser;
    await expect(changeRole(app, uid, "admin")).rejects.toThrow("has no profile");
  });
});

describe("setUserDisabled", () => {
  it("marks the profile as disabled", async () => {
    await setUserDisabled(app, fleet.driver.id, true);
    expect((await readProfile(fleet.driver.id)).disabled).toBe(true);
  });

  it("blocks sign-in", async () => {
    await setUserDisabled(app, fleet.driver.id, true);
    await expect(createSignedInClient(fleet.driver)).rejects.toMatchObject({
      code: "auth/user-disabled",
    });
  });

  it("releases the open coupling of a disabled driver", async () => {
    await writeOpenCoupling(fleet);
    await setUserDisabled(app, fleet.driver.id, true);
    expect((await fleet.readDocument("couplings/current")).endedBy).toBe("operator");
    expect((await fleet.readDocument("vehicles/tractor")).coupledBy).toBeNull();
  });

  it("enables both the account and the profile again", async () => {
    await setUserDisabled(app, fleet.driver.id, true);
    await setUserDisabled(app, fleet.driver.id, false);
    expect((await createSignedInClient(fleet.driver)).auth.currentUser.uid).toBe(fleet.driver.id);
    expect((await readProfile(fleet.driver.id)).disabled).toBe(false);
  });

  it("keeps the open coupling when enabling", async () => {
    await writeOpenCoupling(fleet);
    await setUserDisabled(app, fleet.driver.id, false);
    expect((await fleet.readDocument("couplings/current")).endedAt).toBeNull();
  });
});
