import { isBatteryOptimizationEnabledAsync } from "expo-battery";
import * as Location from "expo-location";
import * as Notifications from "expo-notifications";
import type {
  PermissionGateway,
  PermissionName,
  PermissionReport,
  PermissionStatus,
} from "@/services/ports/permissions";
import { createBluetoothPermission } from "./bluetoothPermission";
import { openSettings } from "./openSettings";
import { convertPermissionResponse } from "./permissionStatus";

async function getPreciseLocationStatus(): Promise<PermissionStatus> {
  const response = await Location.getForegroundPermissionsAsync();
  if (!response.granted) return convertPermissionResponse(response);
  // Approximate location is also reported as granted.
  const isPrecise = response.android?.accuracy === "fine" || response.ios?.accuracy === "full";
  return isPrecise ? "granted" : "denied";
}

async function requestBackgroundLocation(): Promise<void> {
  // Android refuses the background permission until the foreground one is granted.
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (granted) await Location.requestBackgroundPermissionsAsync();
}

export function createPermissionGateway(): PermissionGateway {
  const bluetoothPermission = createBluetoothPermission();
  const requesters: Record<PermissionName, () => Promise<unknown>> = {
    bluetooth: () => bluetoothPermission.requestPermission(),
    preciseLocation: Location.requestForegroundPermissionsAsync,
    notifications: () =>
      Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
        android: {},
      }),
    backgroundLocation: requestBackgroundLocation,
  };

  async function getStatuses(): Promise<PermissionReport["statuses"]> {
    const [bluetooth, preciseLocation, notifications, backgroundLocation] = await Promise.all([
      bluetoothPermission.getStatus(),
      getPreciseLocationStatus(),
      Notifications.getPermissionsAsync().then(convertPermissionResponse),
      Location.getBackgroundPermissionsAsync().then(convertPermissionResponse),
    ]);
    return { bluetooth, preciseLocation, notifications, backgroundLocation };
  }

  return {
    async getReport() {
      const [statuses, isLocationEnabled, isBatteryOptimized] = await Promise.all([
        getStatuses(),
        Location.hasServicesEnabledAsync(),
        isBatteryOptimizationEnabledAsync(),
      ]);
      return { statuses, isLocationEnabled, isBatteryOptimized };
    },
    async requestPermission(name) {
      await requesters[name]();
    },
    openSettings,
  };
}
