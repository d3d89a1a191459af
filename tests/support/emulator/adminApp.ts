import type { App } from "firebase-admin/app";
import { deleteApp, initializeApp } from "firebase-admin/app";

import { EMULATOR_HOST, EMULATOR_PORTS, EMULATOR_PROJECT_ID } from "@/dev/emulatorConfig";

import { registerCleanup } from "./cleanup";

let adminApp: App | undefined;

/** Returns the Admin SDK's app for the emulators. The rules do not apply to it. */
export function getAdminApp() {
  adminApp ??= createAdminApp();
  return adminApp;
}

function createAdminApp() {
  process.env.METADATA_SERVER_DETECTION = "none";
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${EMULATOR_HOST}:${EMULATOR_PORTS.firestore}`;
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID }, "test-server");
  registerCleanup(() => deleteApp(app));
  return app;
}
