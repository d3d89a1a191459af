const PLATFORMS = ["ios", "android"];
const UNCOMPILED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "@gorhom",
  "@?firebase",
  "rn-swipe-button",
  "standard-navigation",
  "toastify-react-native",
];

const sharedConfig = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/.cache/", "<rootDir>/functions/lib/"],
};

function createNodeProject(displayName, directories) {
  return {
    ...sharedConfig,
    displayName,
    testEnvironment: "node",
    testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
  };
}

function createPhoneProject(displayName, platform, patterns) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedConfig,
    displayName,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver",
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFilesAfterEnv: ["<rootDir>/tests/support/setupPhone.ts"],
    testMatch: patterns.map((pattern) => `<rootDir>/${pattern}`),
  };
}

module.exports = {
  // The first render compiles React Native, which is slow on a cold cache.
  testTimeout: 120_000,
  projects: [
    createNodeProject("unit", [
      "domain",
      "services",
      "constants",
      "dev",
      "functions/src",
      "tests/faults",
    ]),
    createNodeProject("emulator", ["tests/rules", "tests/integration"]),
    createNodeProject("build", ["tests/build"]),
    ...PLATFORMS.flatMap((platform) => [
      createPhoneProject(platform, platform, [
        "{app,components,context,hooks,dev}/**/*.test.tsx",
        "{adapters/device,config}/**/*.test.{ts,tsx}",
      ]),
      {
        ...createPhoneProject(`acceptance-${platform}`, platform, ["tests/acceptance/*.test.tsx"]),
        testEnvironment: "<rootDir>/tests/support/emulator/EmulatorEnvironment.js",
      },
    ]),
  ],
};
