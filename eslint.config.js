const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const jestPlugin = require("eslint-plugin-jest");
const typescriptEslint = require("typescript-eslint");

const TEST_FILES = ["**/*.test.{ts,tsx}", "tests/**"];
const VIEW_DIRECTORIES = ["app", "components", "context", "hooks", "constants"];

const DEVELOPMENT_CODE = { regex: "^@/(dev|tests)/", message: "Only tests import dev/." };
const PARENT_DIRECTORIES = { regex: "^\\.\\./", message: "Use the @/ prefix." };
const NODE_MODULES = { regex: "^node:", message: "Hermes has no Node modules." };
const ADAPTERS = { regex: "^@/adapters/", message: "Only the entry points import adapters/." };
const SERVICES = { regex: "^@/services/", message: "domain/ does not import services/." };
const SERVICE_IMPLEMENTATIONS = {
  regex: "^@/services/(?!ports/)",
  message: "adapters/ imports only the interfaces in services/ports/.",
};
const VIEWS = {
  regex: `^@/(${VIEW_DIRECTORIES.join("|")})/`,
  message: "Imports go from views to services/ to domain/.",
};
const FIREBASE = { regex: "^@?firebase", message: "Only adapters/firebase/ imports Firebase." };
const FRAMEWORKS = {
  regex: "^(@?(react|expo)|zustand$)",
  message: "domain/ and services/ run without React, React Native and Expo.",
};

function restrictImports(directories, patterns) {
  return {
    files: directories.map((directory) => `${directory}/**/*.{ts,tsx}`),
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [DEVELOPMENT_CODE, PARENT_DIRECTORIES, NODE_MODULES, ...patterns] },
      ],
      "no-restricted-globals": ["error", "Buffer", "crypto", "__dirname", "__DEV__"],
    },
  };
}

module.exports = defineConfig([
  globalIgnores([".cache", "**/.expo", "android", "ios", "dist", "functions/lib", "test-results"]),
  expoConfig,
  {
    // The type check covers these rules, and they parse every imported package.
    rules: {
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { rules: { "no-nested-ternary": "error", "no-empty": "error" } },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: "./tsconfig.source.json" } },
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  restrictImports(["domain"], [ADAPTERS, SERVICES, VIEWS, FIREBASE, FRAMEWORKS]),
  restrictImports(["services"], [ADAPTERS, VIEWS, FIREBASE, FRAMEWORKS]),
  restrictImports(["adapters"], [SERVICE_IMPLEMENTATIONS, VIEWS]),
  restrictImports([...VIEW_DIRECTORIES, "config"], [ADAPTERS, FIREBASE]),
  {
    files: ["**/*.test.{ts,tsx}"],
    ignores: ["tests/e2e/**"],
    extends: [jestPlugin.configs["flat/recommended"]],
    rules: {
      "jest/expect-expect": ["error", { assertFunctionNames: ["expect*", "assert*", "fc.assert"] }],
    },
  },
]);
