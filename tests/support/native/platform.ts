import { Platform } from "react-native";

export const isAndroid = Platform.OS === "android";

/** Defines tests that exist only in the Jest project of `platform`. */
export function describePlatform(platform: "ios" | "android", defineTests: () => void) {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}
