import { registerRootComponent } from "expo";
import { randomUUID } from "expo-crypto";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { clock } from "@/adapters/device/clock";
import { createFirebaseBackend } from "@/adapters/firebase/createFirebaseBackend";
import { App } from "@/app/App";
import { createServices } from "@/services/createServices";
import { applyAirplaneMode } from "./adapters/applyAirplaneMode";
import { connectBrowserAudio } from "./adapters/connectBrowserAudio";
import { createRunAuth } from "./adapters/createRunAuth";
import { createRunStorage } from "./adapters/createRunStorage";
import { developmentFiles } from "./adapters/developmentFiles";
import { connectEmulators } from "./connectEmulators";
import { createFakeQrCamera } from "./fakes/FakeQrCamera";
import { FakePhone } from "./fakes/FakePhone";
import { Simulator } from "./simulator/Simulator";
import { SimulatorLayout } from "./simulator/SimulatorLayout";

// `npm run dev` sets a new value each time that it resets the emulators.
const runId = process.env.EXPO_PUBLIC_RUN_ID ?? "default";

const phone = new FakePhone(Platform.OS === "ios" ? "ios" : "android", clock);
const fakeAdapters = phone.createAdapters();
const { logger } = fakeAdapters;

const firebase = connectEmulators(createRunAuth(runId));
const backend = createFirebaseBackend({ ...firebase, logger });
const services = createServices({
  ...fakeAdapters,
  backend: applyAirplaneMode(backend, firebase.firestore, phone),
  storage: createRunStorage(runId),
  files: developmentFiles,
  createId: randomUUID,
});
const simulator = new Simulator(phone, services);
const QrCamera = createFakeQrCamera(simulator.qrScans);

if (Platform.OS === "web") connectBrowserAudio(phone, logger);

// The browser tests and the console control the simulator through this global.
Object.assign(globalThis, { simulator });

function Root(): ReactNode {
  return (
    <SimulatorLayout simulator={simulator}>
      <App services={services} QrCamera={QrCamera} />
    </SimulatorLayout>
  );
}

registerRootComponent(Root);
