import firebaseJson from "@/firebase.json";

const { auth, firestore, functions } = firebaseJson.emulators;

/** The "demo-" prefix marks a project that exists only in the emulators. */
export const EMULATOR_PROJECT_ID = "demo-haulgauge";
export const EMULATOR_HOST = firestore.host;
export const EMULATOR_PORTS = {
  auth: auth.port,
  firestore: firestore.port,
  functions: functions.port,
};
