import { randomUUID } from "node:crypto";

import { deleteApp, initializeApp } from "firebase/app";
import { initializeAuth, inMemoryPersistence } from "firebase/auth";
import { setLogLevel } from "firebase/firestore";

import { createFirebaseBackend } from "@/adapters/firebase/createFirebaseBackend";
import { connectEmulators } from "@/dev/connectEmulators";
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID } from "@/dev/emulatorConfig";
import type { User } from "@/domain/model";

import { registerCleanup } from "./cleanup";
import { TEST_PASSWORD } from "./createTestFleet";

// The SDK logs each denied write and lost connection, which these tests cause on purpose.
setLogLevel("silent");

/** Creates the backend of one signed-out phone. Pass a proxy's `ports` to control its network. */
export function connectBackend(ports = EMULATOR_PORTS) {
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID, apiKey: "test" }, randomUUID());
  registerCleanup(() => deleteApp(app));
  const auth = initializeAuth(app, { persistence: inMemoryPersistence });
  const logger = { logError: jest.fn() };
  return { backend: createFirebaseBackend({ ...connectEmulators(auth, ports), logger }), logger };
}

/** Creates the backend and repositories of a phone on which `user` is signed in. */
export async function connectUser(user: User, ports = EMULATOR_PORTS) {
  const { backend, logger } = connectBackend(ports);
  await backend.auth.signIn(user.email, TEST_PASSWORD);
  return {
    backend,
    logger,
    fleetRepository: backend.createFleetRepository(user),
    driverRepository: backend.createDriverRepository(user),
    adminRepository: backend.createAdminRepository(user),
  };
}
