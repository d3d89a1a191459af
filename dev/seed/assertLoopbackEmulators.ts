const HOST_VARIABLES = ["FIREBASE_AUTH_EMULATOR_HOST", "FIRESTORE_EMULATOR_HOST"];
const LOOPBACK_ADDRESS_PATTERN = /^(127\.0\.0\.1|localhost|\[::1\]):\d+$/;

/** Throws unless `environment` directs the Admin SDK to Auth and Firestore on this computer. */
export function assertLoopbackEmulators(environment: Record<string, string | undefined>): void {
  for (const name of HOST_VARIABLES) {
    const address = environment[name] ?? "";
    if (!LOOPBACK_ADDRESS_PATTERN.test(address)) {
      throw new Error(`The seed runs only on loopback emulators, but ${name} is "${address}".`);
    }
  }
}
