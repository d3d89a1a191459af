import type { RulesTestEnvironment } from "@firebase/rules-unit-testing";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { setLogLevel } from "firebase/firestore";

import { EMULATOR_HOST, EMULATOR_PORTS, EMULATOR_PROJECT_ID } from "@/dev/emulatorConfig";
import { registerCleanup } from "@/tests/support/emulator/cleanup";

/** The writes of one commit by path under the fleet: the fields to merge, or null to delete. */
export type Writes = Record<string, object | null>;

export type RulesClient = ReturnType<typeof createClient>;

let environment: RulesTestEnvironment;

beforeAll(async () => {
  // The SDK logs each denied write.
  setLogLevel("silent");
  environment = await initializeTestEnvironment({
    projectId: EMULATOR_PROJECT_ID,
    firestore: { host: EMULATOR_HOST, port: EMULATOR_PORTS.firestore },
  });
  registerCleanup(() => environment.cleanup());
});

/** Creates a client without the app's adapters. A null `user` is signed out. */
export function createClient(fleet: { id: string }, user: { id: string } | null) {
  const context = user
    ? environment.authenticatedContext(user.id)
    : environment.unauthenticatedContext();
  const firestore = context.firestore();
  const getReference = (path: string) => firestore.doc(`fleets/${fleet.id}/${path}`);

  function commitWrites(writes: Writes) {
    const batch = firestore.batch();
    for (const [path, fields] of Object.entries(writes)) {
      if (fields) batch.set(getReference(path), fields, { mergeFields: Object.keys(fields) });
      else batch.delete(getReference(path));
    }
    return getDecision(batch.commit());
  }

  return {
    firestore,
    commitWrites,
    getDocument: (path: string) => getDecision(getReference(path).get()),
    listDocuments: (collectionId: string) =>
      getDecision(firestore.collection(`fleets/${fleet.id}/${collectionId}`).get()),
  };
}

/** Resolves to the rules' decision on `request`, and rejects for any other failure. */
export async function getDecision(request: Promise<unknown>) {
  try {
    await request;
    return "allowed";
  } catch (error) {
    if ((error as { code?: string }).code === "permission-denied") return "denied";
    throw error;
  }
}

/** Expects the rules to deny each non-empty proper subset of `writes`, then to allow the whole. */
export async function expectAtomicWrites(client: RulesClient, writes: Writes) {
  const entries = Object.entries(writes);
  for (let mask = 1; mask < 2 ** entries.length - 1; mask += 1) {
    const subset = Object.fromEntries(entries.filter((_, index) => mask & (1 << index)));
    const paths = Object.keys(subset);
    const decision = await client.commitWrites(subset);
    expect({ paths, decision }).toEqual({ paths, decision: "denied" });
  }
  expect(await client.commitWrites(writes)).toBe("allowed");
}
