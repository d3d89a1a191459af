export const PERMISSION_NAMES = [
  "bluetooth",
  "preciseLocation",
  "notifications",
  "backgroundLocation",
] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** A "requestable" permission can be prompted for; a "denied" one needs the system settings. */
export type PermissionStatus = "granted" | "requestable" | "denied";

export interface PermissionReport {
  statuses: Record<PermissionName, PermissionStatus>;
  /** The system-wide location services switch. */
  isLocationEnabled: boolean;
  /** True if Android may restrict the app to save power. Always false on iOS. */
  isBatteryOptimized: boolean;
}

export interface PermissionGateway {
  /** Never shows a prompt. */
  getReport(): Promise<PermissionReport>;
  /** Resolves once the user has answered the prompt for `name`. */
  requestPermission(name: PermissionName): Promise<void>;
  /** Opens the system screen for `target`, or the app's settings if the platform has no link. */
  openSettings(target: SettingsTarget): Promise<void>;
}

export type SettingsTarget = "app" | "bluetooth" | "location";
