const { withAndroidManifest } = require("expo/config-plugins");

const SCAN_PERMISSION = "android.permission.BLUETOOTH_SCAN";

/**
 * RxAndroidBle, a dependency of react-native-ble-plx, declares the scan permission with
 * `neverForLocation`, which makes Android withhold some beacons. This removes the flag when the
 * manifests are merged.
 */
module.exports = function withoutNeverForLocation(config) {
  return withAndroidManifest(config, (modConfig) => {
    const permission = modConfig.modResults.manifest["uses-permission"]?.find(
      (element) => element.$["android:name"] === SCAN_PERMISSION,
    );
    if (!permission) {
      throw new Error(
        `${SCAN_PERMISSION} is not declared: list withoutNeverForLocation before react-native-ble-plx`,
      );
    }
    permission.$["tools:remove"] = "android:usesPermissionFlags";
    return modConfig;
  });
};
