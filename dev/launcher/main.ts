import { execFileSync } from "node:child_process";

import { EMULATOR_HOST, EMULATOR_PORTS, EMULATOR_PROJECT_ID } from "@/dev/emulatorConfig";
import { seedEmulators } from "@/dev/seed/seedEmulators";

import { assertCommandInstalled, assertPortAvailable } from "./prerequisites";
import { waitForPage, waitForResponse } from "./readiness";
import type { Server } from "./servers";
import { startServer } from "./servers";
import { formatSummary } from "./summary";

const METRO_PORT = 8081;
const APP_URL = `http://localhost:${METRO_PORT}`;
const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"];

const ENVIRONMENT = {
  FIREBASE_AUTH_EMULATOR_HOST: `${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${EMULATOR_HOST}:${EMULATOR_PORTS.firestore}`,
  EXPO_PUBLIC_RUN_ID: String(Date.now()),
  // These keep Google's auth library and both CLIs from contacting outside services.
  METADATA_SERVER_DETECTION: "none",
  NO_UPDATE_NOTIFIER: "1",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

async function checkPrerequisites(): Promise<void> {
  assertCommandInstalled("java", "Install Java 17 or later for the Firestore emulator.");
  assertCommandInstalled("firebase", "Install it with: npm install --global firebase-tools@14");
  for (const [name, port] of Object.entries(EMULATOR_PORTS)) {
    await assertPortAvailable(port, `${name} emulator`);
  }
  await assertPortAvailable(METRO_PORT, "Metro");
}

function startServers(): Server[] {
  const emulatorNames = Object.keys(EMULATOR_PORTS).join(",");
  return [
    startServer("firebase", [
      "emulators:start",
      `--only=${emulatorNames}`,
      `--project=${EMULATOR_PROJECT_ID}`,
    ]),
    startServer("expo", ["start", "dev", "--dev-client", `--port=${METRO_PORT}`]),
  ];
}

async function seedWhenReady(signal: AbortSignal): Promise<void> {
  // The functions load after every emulator has started. A CORS preflight runs no handler.
  const origin = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.functions}`;
  const functionUrl = `${origin}/${EMULATOR_PROJECT_ID}/us-central1/decodeVin`;
  await waitForResponse(functionUrl, { method: "OPTIONS", signal });
  await seedEmulators();
}

async function prepareApp(signal: AbortSignal): Promise<void> {
  await Promise.all([seedWhenReady(signal), waitForPage(APP_URL, signal)]);
  console.log(formatSummary(APP_URL));
}

/** Resolves on a stop signal. Rejects if one of `servers` exits first. */
function waitForStop(servers: Server[]): Promise<void> {
  return new Promise((resolve, reject) => {
    // The listeners stay registered, so a repeated Ctrl-C does not interrupt the shutdown.
    for (const signal of STOP_SIGNALS) process.on(signal, () => resolve());
    Promise.race(servers.map(({ exited }) => exited)).then(
      (description) => reject(new Error(description)),
      reject,
    );
  });
}

async function runLauncher(): Promise<void> {
  Object.assign(process.env, ENVIRONMENT);
  await checkPrerequisites();
  execFileSync("npm", ["run", "--silent", "build", "--workspace=functions"], { stdio: "inherit" });

  const servers = startServers();
  const stopRequested = waitForStop(servers);
  const preparation = new AbortController();
  try {
    await Promise.race([prepareApp(preparation.signal), stopRequested]);
    await stopRequested;
  } finally {
    preparation.abort();
    await Promise.all(servers.map((server) => server.stop()));
  }
}

// An explicit exit ends the Admin SDK's retries if the emulators stopped during the seed.
runLauncher().then(
  () => process.exit(0),
  (error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  },
);
