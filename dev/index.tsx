import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { randomUUID } from "expo-crypto";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { createAudioSession } from "@/adapters/device/audio/audioSession";
import { createSpeaker } from "@/adapters/device/audio/speaker";
import { createTonePlayer } from "@/adapters/device/audio/tonePlayer";
import { clock } from "@/adapters/device/clock";
import { createFirebaseBackend } from "@/adapters/firebase/createFirebaseBackend";
import { App } from "@/app/App";
import { createServices } from "@/services/createServices";
import { applyAirplaneMode } from "./adapters/applyAirplaneMode";
import { connectEmulators } from "./adapters/connectEmulators";
import { developmentFiles } from "./adapters/developmentFiles";
import { createFakeQrCamera } from "./fakes/FakeQrCamera";
import { FakePhone } from "./fakes/FakePhone";
import { Simulator } from "./simulator/Simulator";
import { SimulatorLayout } from "./simulator/SimulatorLayout";

const phone = new FakePhone(Platform.OS === "ios" ? "ios" : "android", clock);
const fakeAdapters = phone.createAdapters();
const { logger } = fakeAdapters;

const firebase = connectEmulators();
const backend = createFirebaseBackend({ ...firebase, logger });
const services = createServices({
  ...fakeAdapters,
  backend: applyAirplaneMode(backend, firebase.firestore, phone),
  storage: AsyncStorage,
  files: developmentFiles,
  createId: randomUUID,
});
const simulator = new Simulator(phone, services);
const QrCamera = createFakeQrCamera(simulator.qrScans);

// The fake audio sets the timing, and the real adapters make it audible.
const audioSession = createAudioSession(logger);
const tonePlayer = createTonePlayer(audioSession, logger);
const speaker = createSpeaker(audioSession, logger);
phone.outputs.subscribe((output) => {
  if (output.type === "tone") tonePlayer.playTone(output.tone, output.volume, () => undefined);
  if (output.type === "speech") speaker.speakText(output.text, output.volume, () => undefined);
  if (output.type !== "audioStop") return;
  tonePlayer.stopTone();
  speaker.stopSpeech();
});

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
