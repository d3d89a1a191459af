import { Platform } from "react-native";
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
} from "react-native-permissions";
import type { PermissionStatus } from "@/services/ports/permissions";

/** Earlier Android versions grant Bluetooth at installation. */
const FIRST_RUNTIME_PERMISSION_API_LEVEL = 31;

interface BluetoothPermission {
  getStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<void>;
}

function getRequiredPermissions(): Permission[] {
  if (Platform.OS !== "android") return [PERMISSIONS.IOS.BLUETOOTH];
  if (Platform.Version < FIRST_RUNTIME_PERMISSION_API_LEVEL) return [];
  return [PERMISSIONS.ANDROID.BLUETOOTH_SCAN, PERMISSIONS.ANDROID.BLUETOOTH_CONNECT];
}

/**
 * react-native-ble-plx reports the iOS authorization only through a manager, whose creation
 * prompts. react-native-permissions reads `CBManager.authorization`, which does not.
 */
export function createBluetoothPermission(): BluetoothPermission {
  // Android reports "blocked" only in the result of a request, never in that of a check.
  let wasRequestBlocked = false;

  return {
    async getStatus() {
      const results = Object.values(await checkMultiple(getRequiredPermissions()));
      if (results.every((result) => result === RESULTS.GRANTED)) return "granted";
      // The library's DENIED means "not granted, and a prompt is possible".
      return results.includes(RESULTS.DENIED) && !wasRequestBlocked ? "requestable" : "denied";
    },
    async requestPermission() {
      const results = Object.values(await requestMultiple(getRequiredPermissions()));
      wasRequestBlocked = results.includes(RESULTS.BLOCKED);
    },
  };
}
