import * as Linking from "expo-linking";
import { Platform } from "react-native";
import type { SettingsTarget } from "@/services/ports/permissions";

const ANDROID_INTENT_ACTIONS = {
  bluetooth: "android.settings.BLUETOOTH_SETTINGS",
  location: "android.settings.LOCATION_SOURCE_SETTINGS",
};

export function openSettings(target: SettingsTarget): Promise<void> {
  // iOS has no public link to a system settings page.
  if (target === "app" || Platform.OS !== "android") return Linking.openSettings();
  return Linking.sendIntent(ANDROID_INTENT_ACTIONS[target]);
}
