// A date that is wrongly derived through UTC differs from the local one only outside UTC.
process.env.TZ = "Europe/Berlin";

const NODE_TEST_DIRECTORIES = "(domain|db|api|services|store|dev)";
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

function createNodeProject(displayName, directoryPattern) {
  return { ...sharedOptions, displayName, testRegex: `/tests/${directoryPattern}/.*\\.test\\.js$` };
}

function createNativeProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver.js",
    testMatch: ["<rootDir>/tests/**/*.test.js"],
    testPathIgnorePatterns: [
      `<rootDir>/tests/${NODE_TEST_DIRECTORIES}/`,
      "<rootDir>/tests/(contract|simulation|release)/",
    ],
    setupFilesAfterEnv: [...sharedOptions.setupFilesAfterEnv, "<rootDir>/tests/support/setUpNativeModules.js"],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject("node", NODE_TEST_DIRECTORIES),
    createNativeProject("ios"),
    createNativeProject("android"),
    createNodeProject("contract", "contract"),
    createNodeProject("simulation", "simulation"),
    createNodeProject("release", "release"),
  ],
};
