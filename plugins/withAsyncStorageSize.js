const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Raises Android's 6 MB AsyncStorage limit, which a large fleet's cache exceeds, to `sizeMb`. */
module.exports = function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(sizeMb),
    );
    return modConfig;
  });
};
