import { Platform } from "react-native";
import { createFake } from "./createFake";
import { isAndroid } from "./platform";

type PermissionName = "bluetooth" | "location" | "backgroundLocation" | "notifications" | "camera";
/** Android allows a second prompt after "refused", and none after "blocked". iOS allows none. */
type Answer = "granted" | "refused" | "blocked";

export const fakePermissions = createFake(
  () => ({
    answers: {} as Partial<Record<PermissionName, Answer>>,
    nextAnswer: "granted" as Answer,
    prompts: [] as PermissionName[],
    openedSettings: [] as string[],
    androidApiLevel: 34,
    isBatteryOptimized: false,
  }),
  {
    getResponse(name: PermissionName) {
      const answer = this.answers[name];
      if (!answer) return { status: "undetermined", granted: false, canAskAgain: true };
      if (answer === "granted") return { status: "granted", granted: true, canAskAgain: true };
      return { status: "denied", granted: false, canAskAgain: isAndroid && answer === "refused" };
    },
    requestPermission(name: PermissionName) {
      const { granted, canAskAgain } = this.getResponse(name);
      if (!granted && canAskAgain) {
        this.prompts.push(name);
        this.answers[name] = this.nextAnswer;
      }
      return this.getResponse(name);
    },
  },
);

if (isAndroid) {
  Object.defineProperty(Platform, "Version", { get: () => fakePermissions.androidApiLevel });
}

function getBluetoothResult(operation: "check" | "request") {
  if (isAndroid && fakePermissions.androidApiLevel < 31) return "unavailable";
  if (operation === "request") fakePermissions.requestPermission("bluetooth");
  const { granted, canAskAgain } = fakePermissions.getResponse("bluetooth");
  if (granted) return "granted";
  return canAskAgain || (isAndroid && operation === "check") ? "denied" : "blocked";
}

function createResults(permissions: string[], result: string) {
  return Object.fromEntries(
    permissions.map((name) => [name, name.startsWith(Platform.OS) ? result : "unavailable"]),
  );
}

export const reactNativePermissions = {
  ...jest.requireActual("react-native-permissions/mock"),
  checkMultiple: async (names: string[]) => createResults(names, getBluetoothResult("check")),
  requestMultiple: async (names: string[]) => createResults(names, getBluetoothResult("request")),
};

export const expoCamera = {
  CameraView: "CameraView",
  Camera: {
    getCameraPermissionsAsync: async () => fakePermissions.getResponse("camera"),
    requestCameraPermissionsAsync: async () => fakePermissions.requestPermission("camera"),
  },
};

export const expoBattery = {
  isBatteryOptimizationEnabledAsync: async () => isAndroid && fakePermissions.isBatteryOptimized,
};

export const expoLinking = {
  async openSettings() {
    fakePermissions.openedSettings.push("app");
  },
  async sendIntent(action: string) {
    if (!isAndroid) throw new Error("Linking.sendIntent is not available on ios");
    fakePermissions.openedSettings.push(action);
  },
};
