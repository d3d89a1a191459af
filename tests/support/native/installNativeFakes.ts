/** Replaces the native libraries with fakes. Import it before any adapter. */
import { fakeAppState } from "./appState";
import { fakeAudio } from "./audio";
import { fakeRadio } from "./blePlx";
import { fakeFiles } from "./files";
import { fakeLocation } from "./location";
import { fakeNetwork } from "./netInfo";
import { fakeNotifications } from "./notifications";
import { fakePermissions } from "./permissions";
import { fakeSpeech } from "./speech";
import { fakeTasks } from "./taskManager";

// react-native-ble-plx and NetInfo run their real JavaScript over a fake native module.
jest.mock("expo-audio", () => jest.requireActual("./audio").expoAudio);
jest.mock("expo-battery", () => jest.requireActual("./permissions").expoBattery);
jest.mock("expo-camera", () => jest.requireActual("./permissions").expoCamera);
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-document-picker", () => jest.requireActual("./files").expoDocumentPicker);
jest.mock("expo-file-system", () => jest.requireActual("./files").expoFileSystem);
jest.mock("expo-linking", () => jest.requireActual("./permissions").expoLinking);
jest.mock("expo-location", () => jest.requireActual("./location").expoLocation);
jest.mock("expo-notifications", () => jest.requireActual("./notifications").expoNotifications);
jest.mock("expo-sharing", () => jest.requireActual("./files").expoSharing);
jest.mock("expo-speech", () => jest.requireActual("./speech").expoSpeech);
jest.mock("expo-task-manager", () => jest.requireActual("./taskManager").expoTaskManager);
jest.mock(
  "react-native-permissions",
  () => jest.requireActual("./permissions").reactNativePermissions,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
// Jest gives every asset the same ID.
jest.mock("@/assets/sounds/alarm.wav", () => "alarm.wav");
jest.mock("@/assets/sounds/notice.wav", () => "notice.wav");

const FAKES = [
  fakeAppState,
  fakeAudio,
  fakeFiles,
  fakeLocation,
  fakeNetwork,
  fakeNotifications,
  fakePermissions,
  fakeRadio,
  fakeSpeech,
  fakeTasks,
];

beforeEach(() => {
  // Timers never fire unless a test advances them, as in the background on Android.
  jest.useFakeTimers({ now: 1_000_000, doNotFake: ["nextTick", "queueMicrotask"] });
  jest.clearAllMocks();
  for (const fake of FAKES) fake.resetState();
});
