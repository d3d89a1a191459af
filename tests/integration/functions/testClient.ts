import { deleteApp, initializeApp } from "firebase/app";
import { createUserWithEmailAndPassword, getAuth, signInWithEmailAndPassword } from "firebase/auth";
import { httpsCallable } from "firebase/functions";
import { randomUUID } from "node:crypto";

import { connectEmulators } from "@/dev/connectEmulators";
import { EMULATOR_PROJECT_ID } from "@/dev/emulatorConfig";
import { registerCleanup } from "@/tests/support/emulator/cleanup";
import { TEST_PASSWORD } from "@/tests/support/emulator/createTestFleet";

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export function createSignedOutClient() {
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID, apiKey: "test" }, randomUUID());
  registerCleanup(() => deleteApp(app));
  const { auth, functions } = connectEmulators(getAuth(app));
  return {
    auth,
    callFunction: async (name, input) => (await httpsCallable(functions, name)(input)).data,
  };
}

export async function createSignedInClient({ email, password = TEST_PASSWORD }) {
  const client = createSignedOutClient();
  await signInWithEmailAndPassword(client.auth, email, password);
  return client;
}

/** Signs up through Firebase's public API, which creates an account without a profile. */
export async function createSelfRegisteredClient() {
  const client = createSignedOutClient();
  await createUserWithEmailAndPassword(client.auth, createEmail(), TEST_PASSWORD);
  return client;
}
