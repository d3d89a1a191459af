import type { LocationTaskOptions } from "expo-location";
import { fakeAppState } from "./appState";
import { createFake } from "./createFake";
import { fakePermissions } from "./permissions";
import { isAndroid } from "./platform";
import { fakeTasks } from "./taskManager";

export const fakeLocation = createFake(
  () => ({ isEnabled: true, isPrecise: true, taskName: "", options: {} as LocationTaskOptions }),
  {
    /** Both platforms' default options withhold the fixes of a parked truck. */
    async emitStationaryFix() {
      const isDelivered = isAndroid
        ? this.options.distanceInterval === 0
        : this.options.pausesUpdatesAutomatically === false;
      const data = { locations: [{ coords: { latitude: 41.2, longitude: -96 } }] };
      if (isDelivered) await fakeTasks.runTask(this.taskName, { data, error: null });
    },
    async emitError(message: string) {
      await fakeTasks.runTask(this.taskName, { data: null, error: { code: 0, message } });
    },
  },
);

function getForegroundResponse() {
  const response = fakePermissions.getResponse("location");
  return isAndroid
    ? { ...response, android: { accuracy: fakeLocation.isPrecise ? "fine" : "coarse" } }
    : { ...response, ios: { accuracy: fakeLocation.isPrecise ? "full" : "reduced" } };
}

const { Accuracy, ActivityType } = jest.requireActual("expo-location");

export const expoLocation = {
  Accuracy,
  ActivityType,
  hasServicesEnabledAsync: async () => fakeLocation.isEnabled,
  getForegroundPermissionsAsync: async () => getForegroundResponse(),
  async requestForegroundPermissionsAsync() {
    fakePermissions.requestPermission("location");
    return getForegroundResponse();
  },
  getBackgroundPermissionsAsync: async () => fakePermissions.getResponse("backgroundLocation"),
  async requestBackgroundPermissionsAsync() {
    if (!getForegroundResponse().granted) fakePermissions.answers.backgroundLocation = "blocked";
    return fakePermissions.requestPermission("backgroundLocation");
  },
  hasStartedLocationUpdatesAsync: async (name: string) => fakeTasks.registeredNames.has(name),
  async startLocationUpdatesAsync(taskName: string, options: LocationTaskOptions) {
    if (isAndroid && options.foregroundService && fakeAppState.state !== "active") {
      throw new Error("Foreground service cannot start in the background");
    }
    Object.assign(fakeLocation, { taskName, options });
    fakeTasks.registeredNames.add(taskName);
  },
  async stopLocationUpdatesAsync(taskName: string) {
    if (!fakeTasks.registeredNames.delete(taskName)) throw new Error(`Task ${taskName} not found`);
  },
};
