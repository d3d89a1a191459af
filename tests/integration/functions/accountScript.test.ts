import { getFirestore } from "firebase-admin/firestore";
import { confirmPasswordReset } from "firebase/auth";
import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { EMULATOR_PROJECT_ID } from "@/dev/emulatorConfig";
import { setUserDisabled } from "@/functions/src/accounts/accounts";
import { getAdminApp } from "@/tests/support/emulator/adminApp";
import { createTestFleet } from "@/tests/support/emulator/createTestFleet";

import { createEmail, createSignedInClient, createSignedOutClient } from "./testClient";

const app = getAdminApp();
const firestore = getFirestore(app);

let fleet;

beforeAll(async () => {
  fleet = await createTestFleet();
});

function runScript(action, options) {
  const flags = Object.entries({ project: EMULATOR_PROJECT_ID, ...options }).map(
    ([name, value]) => `--${name}=${value}`,
  );
  const args = ["run", "--silent", "accounts", "--", action, ...flags];
  return promisify(execFile)("npm", args, { env: process.env });
}

async function signInThroughPrintedLink(email, stdout) {
  const password = "chosen-by-the-user";
  const code = new URL(/http\S+/.exec(stdout)[0]).searchParams.get("oobCode");
  await confirmPasswordReset(createSignedOutClient().auth, code, password);
  return (await createSignedInClient({ email, password })).auth.currentUser;
}

async function readDocument(path) {
  return (await firestore.doc(path).get()).data();
}

describe("npm run accounts", () => {
  it("create-fleet prints the ID of the new fleet", async () => {
    const { stdout } = await runScript("create-fleet", { name: "O'Neil & Sons" });
    const [, fleetId] = /with ID (\S+)/.exec(stdout);
    expect(await readDocument(`fleets/${fleetId}`)).toEqual({ name: "O'Neil & Sons" });
  });

  it("create-user prints a link that sets the new user's password", async () => {
    const email = createEmail();
    const { stdout } = await runScript("create-user", {
      email,
      name: "Sam Lee",
      role: "admin",
      fleet: fleet.id,
    });
    const { uid } = await signInThroughPrintedLink(email, stdout);
    expect(await readDocument(`users/${uid}`)).toMatchObject({
      displayName: "Sam Lee",
      role: "admin",
      fleetId: fleet.id,
    });
  });

  it("reset-password prints a link that replaces the password", async () => {
    const { id, email } = await fleet.addUser("driver");
    const { stdout } = await runScript("reset-password", { email });
    expect((await signInThroughPrintedLink(email, stdout)).uid).toBe(id);
  });

  it("change-role changes the role", async () => {
    const { id, email } = await fleet.addUser("driver");
    await runScript("change-role", { email, role: "admin" });
    expect((await readDocument(`users/${id}`)).role).toBe("admin");
  });

  it.each([
    ["disable", true],
    ["enable", false],
  ])("%s sets disabled to %s", async (action, expected) => {
    const { id, email } = await fleet.addUser("driver");
    await setUserDisabled(app, id, !expected);
    await runScript(action, { email });
    expect((await readDocument(`users/${id}`)).disabled).toBe(expected);
  });

  it("exits with status 1 and names an unknown email", async () => {
    await expect(runScript("disable", { email: "unknown@example.com" })).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('No account has email "unknown@example.com".'),
    });
  });
});
