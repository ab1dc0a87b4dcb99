// A date that is wrongly derived through UTC differs from the local one only outside UTC.
process.env.TZ = "Europe/Berlin";

const NODE_TEST_DIRECTORIES = "domain|db|api|services|store|dev";
// The screens' code is the same on both platforms, so Android runs only the tests that reach every screen and adapter.
const ANDROID_TEST_DIRECTORIES = "{acceptance,adapters,components,screens/shell}";
const IOS_TEST_DIRECTORIES = `!(${NODE_TEST_DIRECTORIES}|contract|simulation|release)`;
const ES_MODULE_PACKAGE_PREFIXES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@noble",
  "gifted-charts-core",
  "@shopify/flash-list",
];

const sharedOptions = {
  roots: ["<rootDir>/tests"],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGE_PREFIXES.join("|")}))`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  setupFilesAfterEnv: ["<rootDir>/tests/support/setUpDatabaseCleanup.js"],
};

function createProject(displayName, directoryPattern) {
  return { ...sharedOptions, displayName, testMatch: [`<rootDir>/tests/${directoryPattern}/**/*.test.js`] };
}

function createNativeProject(platform, directoryPattern) {
  return {
    ...createProject(platform, directoryPattern),
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver.js",
    setupFilesAfterEnv: [...sharedOptions.setupFilesAfterEnv, "<rootDir>/tests/support/setUpNativeModules.js"],
  };
}

module.exports = {
  testTimeout: 60_000,
  // Each file of screen tests leaves memory behind, and collecting a large heap slows the later files.
  workerIdleMemoryLimit: "700MB",
  projects: [
    createProject("node", `@(${NODE_TEST_DIRECTORIES})`),
    createNativeProject("ios", IOS_TEST_DIRECTORIES),
    createNativeProject("android", ANDROID_TEST_DIRECTORIES),
    createProject("contract", "contract"),
    createProject("simulation", "simulation"),
    createProject("release", "release"),
  ],
};
