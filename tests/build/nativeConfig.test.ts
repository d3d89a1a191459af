import { existsSync } from "node:fs";
import path from "node:path";
import type { AndroidConfig, InfoPlist } from "expo/config-plugins";
import appConfig from "@/app.config";
import { PROJECT_ROOT, runExpo } from "./runExpo";

let infoPlist: InfoPlist;
let entitlements: unknown;
let manifest: AndroidConfig.Manifest.AndroidManifest["manifest"];
let gradleProperties: unknown[];

function getPermissions() {
  return manifest["uses-permission"]?.map((element) => element.$) ?? [];
}

beforeAll(async () => {
  const output = await runExpo(["config", "--type", "introspect", "--json"]);
  const { ios, android } = JSON.parse(output)._internal.modResults;
  infoPlist = ios.infoPlist;
  entitlements = ios.entitlements;
  manifest = android.manifest.manifest;
  gradleProperties = android.gradleProperties;
});

test("refers only to assets that exist", () => {
  const assetPaths = JSON.stringify(appConfig).match(/\.\/assets\/[^"]+/g);

  expect(assetPaths?.filter((file) => !existsSync(path.join(PROJECT_ROOT, file)))).toEqual([]);
});

describe("iOS", () => {
  test("declares only the background modes that monitoring uses", () => {
    expect(new Set(infoPlist.UIBackgroundModes as string[])).toEqual(
      new Set(["audio", "bluetooth-central", "location"]),
    );
  });

  test.each([
    ["NSBluetoothAlwaysUsageDescription", "read your tire sensors"],
    ["NSBluetoothPeripheralUsageDescription", "read your tire sensors"],
    ["NSCameraUsageDescription", "scan the QR code"],
    ["NSLocationWhenInUseUsageDescription", "never saved or shared"],
    ["NSLocationAlwaysAndWhenInUseUsageDescription", "while your phone is locked"],
    ["NSLocationAlwaysUsageDescription", "while your phone is locked"],
    ["NSMotionUsageDescription", "does not read your motion"],
  ])("has the app's own text for %s", (key, expectedPhrase) => {
    expect(infoPlist[key]).toContain(expectedPhrase);
  });

  test("has no microphone usage description", () => {
    expect(infoPlist).not.toHaveProperty("NSMicrophoneUsageDescription");
  });

  test("has the time-sensitive entitlement and no push entitlement", () => {
    expect(entitlements).toEqual({ "com.apple.developer.usernotifications.time-sensitive": true });
  });

  test("requires encrypted connections", () => {
    expect(infoPlist.NSAppTransportSecurity).toMatchObject({ NSAllowsArbitraryLoads: false });
  });

  test("follows the system's light or dark appearance", () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe("Automatic");
  });
});

describe("Android", () => {
  test("declares only the permissions that the app uses", () => {
    const permissions = getPermissions().filter((item) => item["tools:node"] !== "remove");

    expect(permissions.map((item) => item["android:name"]).sort()).toEqual([
      "android.permission.ACCESS_BACKGROUND_LOCATION",
      "android.permission.ACCESS_COARSE_LOCATION",
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.BLUETOOTH",
      "android.permission.BLUETOOTH_ADMIN",
      "android.permission.BLUETOOTH_CONNECT",
      "android.permission.BLUETOOTH_SCAN",
      "android.permission.CAMERA",
      "android.permission.FOREGROUND_SERVICE",
      "android.permission.FOREGROUND_SERVICE_LOCATION",
      "android.permission.INTERNET",
      "android.permission.MODIFY_AUDIO_SETTINGS",
      "android.permission.VIBRATE",
    ]);
  });

  // POST_NOTIFICATIONS and RECEIVE_BOOT_COMPLETED come from a library's manifest and must stay.
  test("removes only unused permissions from the merged manifest", () => {
    const permissions = getPermissions().filter((item) => item["tools:node"] === "remove");

    expect(permissions.map((item) => item["android:name"]).sort()).toEqual([
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "com.google.android.c2dm.permission.RECEIVE",
    ]);
  });

  test("removes neverForLocation from the scan permission", () => {
    expect(getPermissions()).toContainEqual({
      "android:name": "android.permission.BLUETOOTH_SCAN",
      "tools:remove": "android:usesPermissionFlags",
      "tools:targetApi": "31",
    });
  });

  test("raises the AsyncStorage limit to 100 MB", () => {
    expect(gradleProperties).toContainEqual({
      type: "property",
      key: "AsyncStorage_db_size_in_MB",
      value: "100",
    });
  });

  test("excludes the app's data from backups", () => {
    expect(manifest.application?.[0]?.$["android:allowBackup"]).toBe("false");
  });
});
