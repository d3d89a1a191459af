import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";
import type { BackgroundTask } from "@/services/ports/backgroundTask";
import type { Logger } from "@/services/ports/system";
import { createSerialQueue } from "@/adapters/serialQueue";

const TASK_NAME = "haulgauge-monitoring";
const TIMER_WINDOW_MS = 1000;

const TASK_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  // Android only; iOS delivers every fix.
  timeInterval: 15_000,
  // The default distance filter stops the events while the truck is parked.
  distanceInterval: 0,
  // The native iOS default is true, and iOS suspends an app whose updates are paused.
  pausesUpdatesAutomatically: false,
  // From iOS 16.4, hiding the indicator can end background updates.
  showsBackgroundLocationIndicator: true,
  activityType: Location.ActivityType.AutomotiveNavigation,
  foregroundService: {
    notificationTitle: "Watching your tires",
    notificationBody: "Haulgauge keeps monitoring until you uncouple.",
    notificationColor: "#00776D",
    killServiceOnDestroy: false,
  },
};

/**
 * Must be called while the entry module is evaluated: on a headless launch, expo-task-manager
 * unregisters a task that is not yet defined.
 */
export function createBackgroundTask(logger: Logger): BackgroundTask {
  const enqueue = createSerialQueue();
  const listeners = new Set<() => void>();

  defineTask(TASK_NAME, async ({ error }) => {
    // An event without a fix, as in a tunnel, must still advance the services' deadlines.
    if (error) logger.logError(`Task ${TASK_NAME} reported an error`, error);
    for (const listener of listeners) listener();
    // In the background, Android runs JavaScript timers only while this callback is pending, and
    // the Firestore SDK needs them to send writes and deliver snapshots.
    if (Platform.OS === "android") {
      await new Promise((resolve) => setTimeout(resolve, TIMER_WINDOW_MS));
    }
  });

  async function stopUpdates(): Promise<void> {
    const isRegistered = await Location.hasStartedLocationUpdatesAsync(TASK_NAME);
    if (isRegistered) await Location.stopLocationUpdatesAsync(TASK_NAME);
  }

  return {
    // Registering the task again restarts its updates, and a rejection leaves it running.
    startTask: () => enqueue(() => Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS)),
    stopTask: () => enqueue(stopUpdates),
    watchEvents(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
