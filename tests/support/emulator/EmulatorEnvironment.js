const { TestEnvironment } = require("jest-environment-node");

/**
 * Lets a test under a phone preset reach the emulators. The presets' own environment resolves
 * Firebase's React Native build, whose network calls need native code.
 */
module.exports = class EmulatorEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    // Keeps Node's fetch, which Expo otherwise replaces with its native one.
    this.global.process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";
  }
};
