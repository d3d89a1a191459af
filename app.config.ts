import type { ExpoConfig } from "expo/config";

const APP_IDENTIFIER = "com.haulgauge.app";
const LIGHT_BACKGROUND_COLOR = "#FFFFFF";
const DARK_BACKGROUND_COLOR = "#0A1110";
const NOTIFICATION_ICON = "./assets/images/notification-icon.png";
const SPLASH_ICON = "./assets/images/splash-icon.png";

const BLUETOOTH_USAGE =
  "Haulgauge uses Bluetooth to read your tire sensors and to sound alerts on your voice dongle.";
const BACKGROUND_LOCATION_USAGE =
  "Choose Always so Haulgauge can warn you about a tire while your phone is locked or another app is open. Your location is never saved or shared.";

const config: ExpoConfig = {
  name: "Haulgauge",
  slug: "haulgauge",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
    infoPlist: {
      // Only a development client's connections to the local network may be unencrypted.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // The Bluetooth and location plugins add their own modes.
      UIBackgroundModes: ["audio"],
      // react-native-permissions requires this legacy key as well.
      NSBluetoothPeripheralUsageDescription: BLUETOOTH_USAGE,
    },
  },
  android: {
    package: APP_IDENTIFIER,
    // A backup would copy the session token and the sync queue to another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      backgroundImage: "./assets/images/adaptive-icon-background.png",
      monochromeImage: "./assets/images/adaptive-icon-monochrome.png",
      backgroundColor: DARK_BACKGROUND_COLOR,
    },
    // Expo's template and the libraries' manifests declare these.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "com.google.android.c2dm.permission.RECEIVE",
    ],
  },
  plugins: [
    // Plugins apply in reverse order, so these two edit the output of those below.
    "./plugins/withoutNeverForLocation",
    "./plugins/withoutUnusedIosCapabilities",
    ["./plugins/withAsyncStorageSize", { sizeMb: 100 }],
    [
      "react-native-ble-plx",
      {
        isBackgroundEnabled: true,
        modes: ["central"],
        neverForLocation: false,
        bluetoothAlwaysPermission: BLUETOOTH_USAGE,
      },
    ],
    ["react-native-permissions", { iosPermissions: ["Bluetooth"] }],
    [
      "expo-location",
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
        locationWhenInUsePermission:
          "Haulgauge uses location to keep watching your tires while you drive. Your location is never saved or shared.",
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_USAGE,
        locationAlwaysPermission: BACKGROUND_LOCATION_USAGE,
        // Never shown. The library links Core Motion, so the App Store rejects a build without it.
        motionUsagePermission: "Haulgauge does not read your motion or fitness activity.",
      },
    ],
    [
      "expo-audio",
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        // Beyond the iOS audio mode set above, this adds an Android service for media controls.
        enableBackgroundPlayback: false,
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission: "Haulgauge uses the camera to scan the QR code on a tire sensor.",
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-notifications",
      { icon: NOTIFICATION_ICON, color: "#00776D", sounds: ["./assets/sounds/alarm.wav"] },
    ],
    [
      "expo-splash-screen",
      {
        image: SPLASH_ICON,
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: SPLASH_ICON, backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
  ],
};

export default config;
