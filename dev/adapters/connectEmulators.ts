import AsyncStorage from "@react-native-async-storage/async-storage";
import { initializeApp } from "firebase/app";
import {
  browserLocalPersistence,
  connectAuthEmulator,
  getReactNativePersistence,
  initializeAuth,
  type Auth,
} from "firebase/auth";
import { connectFirestoreEmulator, getFirestore, type Firestore } from "firebase/firestore";
import { connectFunctionsEmulator, getFunctions, type Functions } from "firebase/functions";
import { Platform } from "react-native";
import { EMULATOR_HOST, EMULATOR_PORTS, EMULATOR_PROJECT_ID } from "@/dev/emulatorConfig";

export function connectEmulators(runId: string): {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
} {
  // Auth stores its session under the API key, so a new `runId` starts signed out.
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID, apiKey: `emulator-${runId}` });
  const persistence =
    Platform.OS === "web" ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, EMULATOR_HOST, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(functions, EMULATOR_HOST, EMULATOR_PORTS.functions);
  return { auth, firestore, functions };
}
