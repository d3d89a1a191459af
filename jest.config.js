// Jest keeps one transform cache per project, so the scripts select test levels by path instead.

const UNCOMPILED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "@gorhom",
  "rn-swipe-button",
  "standard-navigation",
  "toastify-react-native",
];

const sharedConfig = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/.cache/", "<rootDir>/functions/lib/"],
};

const nodeProject = {
  ...sharedConfig,
  displayName: "node",
  testEnvironment: "node",
  testMatch: [
    "<rootDir>/{domain,services,adapters/firebase,constants,dev,functions/src,tests}/**/*.test.ts",
    "!**/tests/e2e/**",
  ],
};

function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver",
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFilesAfterEnv: ["<rootDir>/tests/support/setupPhone.ts"],
    testMatch: [
      "<rootDir>/**/*.{test,bench}.tsx",
      "<rootDir>/{adapters/device,config}/**/*.test.ts",
    ],
  };
}

module.exports = {
  // The first render compiles React Native, which is slow on a cold cache.
  testTimeout: 120_000,
  projects: [nodeProject, createPhoneProject("ios"), createPhoneProject("android")],
};
