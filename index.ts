import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { initializeApp } from "firebase/app";
import {
  getReactNativePersistence,
  initializeAuth,
  type Persistence,
  type ReactNativeAsyncStorage,
} from "firebase/auth";
import { getFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";
import { createElement, type ReactElement } from "react";
import { createDeviceAdapters } from "@/adapters/device/createDeviceAdapters";
import { QrCamera } from "@/adapters/device/QrCamera";
import { createFirebaseBackend } from "@/adapters/firebase/createFirebaseBackend";
import { App } from "@/app/App";
import { readConfig } from "@/config/readConfig";
import { createServices } from "@/services/createServices";

// The SDK's React Native build exports this function, but its typings omit it.
declare module "firebase/auth" {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

const config = readConfig();
const deviceAdapters = createDeviceAdapters(config.bluetooth);

const firebaseApp = initializeApp(config.firebase);
const backend = createFirebaseBackend({
  auth: initializeAuth(firebaseApp, { persistence: getReactNativePersistence(AsyncStorage) }),
  firestore: getFirestore(firebaseApp),
  functions: getFunctions(firebaseApp),
  logger: deviceAdapters.logger,
});

// A background launch evaluates this module without mounting a component, and must still monitor.
const services = createServices({ ...deviceAdapters, backend });

function Root(): ReactElement {
  return createElement(App, { services, QrCamera });
}

registerRootComponent(Root);
