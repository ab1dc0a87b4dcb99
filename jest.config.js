// A date that is wrongly derived through UTC differs from the local one only outside UTC.
process.env.TZ = "Europe/Berlin";

const NODE_TEST_DIRECTORIES = "domain|db|api|services|store|dev";
// The screens' code is the same on both platforms, so Android runs only the tests that reach every screen and adapter.
const ANDROID_TEST_DIRECTORIES = "{acceptance,adapters,components,screens/shell}";
const IOS_TEST_DIRECTORIES = `!(${NODE_TEST_DIRECTORIES}|contract|simulation|release)`;

// These packages ship Flow, TypeScript or JSX, and need Expo's Babel preset.
const SOURCE_PACKAGES = ["react-native/", "react-native-progress/", "@react-native", "expo(?!-router)", "@expo"];
// These packages ship compiled ES modules. All others ship CommonJS, and need no transform.
const ES_MODULE_PACKAGES = [
  "react-native-reanimated/",
  "react-native-worklets/",
  "react-native-paper/lib/module/",
  "standard-navigation/",
  "@noble/",
];

const sharedOptions = {
  roots: ["<rootDir>/tests"],
  transformIgnorePatterns: [
    `/node_modules/(?!${[...SOURCE_PACKAGES, ...ES_MODULE_PACKAGES].join("|")}).*\\.c?js$`,
    "/node_modules/react-native-worklets/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  setupFilesAfterEnv: ["<rootDir>/tests/support/setUpDatabaseCleanup.js"],
};

const esModuleTransformer = ["babel-jest", { configFile: "./tests/support/esModules.babel.config.js" }];

function createProject(displayName, directoryPattern) {
  return {
    ...sharedOptions,
    displayName,
    testMatch: [`<rootDir>/tests/${directoryPattern}/**/*.test.js`],
    transform: { "\\.js$": esModuleTransformer },
  };
}

function createNativeProject(platform, directoryPattern) {
  return {
    ...createProject(platform, directoryPattern),
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver.js",
    // Paper's CommonJS build would load every component.
    moduleNameMapper: { "^react-native-paper$": "react-native-paper/lib/module" },
    transform: {
      [`/node_modules/(${ES_MODULE_PACKAGES.join("|")}).*\\.js$`]: esModuleTransformer,
      // The preset's own entry names no engine, so Babel would also compile syntax that Hermes supports.
      "\\.[jt]sx?$": ["babel-jest", { caller: { name: "metro", bundler: "jest", engine: "hermes", platform } }],
    },
    setupFilesAfterEnv: [...sharedOptions.setupFilesAfterEnv, "<rootDir>/tests/support/setUpNativeModules.js"],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject("node", `@(${NODE_TEST_DIRECTORIES})`),
    createNativeProject("ios", IOS_TEST_DIRECTORIES),
    createNativeProject("android", ANDROID_TEST_DIRECTORIES),
    createProject("contract", "contract"),
    createProject("simulation", "simulation"),
    createProject("release", "release"),
  ],
};
