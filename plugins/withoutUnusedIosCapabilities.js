const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

/** expo-notifications always adds the push entitlement, which local notifications do not need. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

/** expo-task-manager always adds the fetch mode, which a location task does not need. */
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== "fetch");
    return modConfig;
  });
}

module.exports = function withoutUnusedIosCapabilities(config) {
  return withoutBackgroundFetch(withoutPushEntitlement(config));
};
