import { connectAuthEmulator, type Auth } from "firebase/auth";
import { connectFirestoreEmulator, getFirestore, type Firestore } from "firebase/firestore";
import { connectFunctionsEmulator, getFunctions, type Functions } from "firebase/functions";
import { EMULATOR_HOST, EMULATOR_PORTS } from "./emulatorConfig";

/** Connects `auth`, and the Firestore and Functions clients of its app, to the emulators. */
export function connectEmulators(
  auth: Auth,
  ports = EMULATOR_PORTS,
): { auth: Auth; firestore: Firestore; functions: Functions } {
  const firestore = getFirestore(auth.app);
  const functions = getFunctions(auth.app);
  connectAuthEmulator(auth, `http://${EMULATOR_HOST}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, EMULATOR_HOST, ports.firestore);
  connectFunctionsEmulator(functions, EMULATOR_HOST, ports.functions);
  return { auth, firestore, functions };
}
