import { randomUUID } from "node:crypto";

import { getAuth } from "firebase-admin/auth";

import { getAdminApp } from "@/tests/support/emulator/adminApp";
import { connectBackend, connectUser } from "@/tests/support/emulator/connectBackend";
import type { TestFleet } from "@/tests/support/emulator/createTestFleet";
import { createTestFleet, TEST_PASSWORD } from "@/tests/support/emulator/createTestFleet";
import { recordValues } from "@/tests/support/emulator/recordValues";

let fleet: TestFleet;

beforeAll(async () => {
  fleet = await createTestFleet();
});

describe("signIn", () => {
  const signIn = (email: string, password = TEST_PASSWORD) =>
    connectBackend().backend.auth.signIn(email, password);

  it("resolves to the user ID", async () => {
    expect(await signIn(fleet.driver.email)).toBe(fleet.driver.id);
  });

  it.each(["wrong-password", ""])("rejects the password %p", async (password) => {
    await expect(signIn(fleet.driver.email, password)).rejects.toHaveProperty(
      "code",
      "invalidCredential",
    );
  });

  it.each(["absent@example.com", "not an email"])("rejects the email %p", async (email) => {
    await expect(signIn(email)).rejects.toHaveProperty("code", "invalidCredential");
  });

  it("rejects a disabled account", async () => {
    const user = await fleet.addUser("driver");
    await fleet.disableUser(user);
    await expect(signIn(user.email)).rejects.toHaveProperty("code", "userDisabled");
  });
});

describe("watchUserId", () => {
  it("reports the restored user and then the sign-out", async () => {
    const { auth } = (await connectUser(fleet.driver)).backend;
    const userIds = recordValues(({ onValue }) => auth.watchUserId(onValue));
    await userIds.waitForValue();
    await auth.signOut();
    await userIds.waitForValue((userId) => userId === null);
    expect(userIds.values).toEqual([fleet.driver.id, null]);
  });
});

describe("profiles", () => {
  it("reads the caller's profile", async () => {
    const { backend } = await connectUser(fleet.driver);
    expect(await backend.users.getUser(fleet.driver.id)).toEqual(fleet.driver);
  });

  it("reads null for an account without a profile", async () => {
    const email = `${randomUUID()}@example.com`;
    await getAuth(getAdminApp()).createUser({ email, password: TEST_PASSWORD });
    const { auth, users } = connectBackend().backend;
    expect(await users.getUser(await auth.signIn(email, TEST_PASSWORD))).toBeNull();
  });

  it("reads a profile that was just disabled while a listener is active", async () => {
    const user = await fleet.addUser("driver");
    const { users } = (await connectUser(user)).backend;
    await recordValues((observer) => users.watchUser(user.id, observer)).waitForValue();
    await fleet.disableUser(user);
    expect(await users.getUser(user.id)).toEqual({ ...user, disabled: true });
  });
});
