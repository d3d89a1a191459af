import AsyncStorage from "@react-native-async-storage/async-storage";
import { initializeApp } from "firebase/app";
import {
  browserLocalPersistence,
  getReactNativePersistence,
  initializeAuth,
  type Auth,
} from "firebase/auth";
import { Platform } from "react-native";
import { EMULATOR_PROJECT_ID } from "@/dev/emulatorConfig";

export function createRunAuth(runId: string): Auth {
  // Auth stores its session under the API key, so a new `runId` starts signed out.
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID, apiKey: `emulator-${runId}` });
  const persistence =
    Platform.OS === "web" ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
  return initializeAuth(app, { persistence });
}
