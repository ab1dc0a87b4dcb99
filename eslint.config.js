const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// A layer imports only from itself and from the layers after it.
const LAYERS = [
  ["app"],
  ["src/screens"],
  ["src/components", "src/hooks", "src/store", "src/theme", "src/i18n"],
  ["src/services"],
  ["src/db", "src/api"],
  ["src/domain"],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: "Imports point downwards: app, screens, components/hooks/store, services, db/api, domain.",
}));

const boundaryZones = [
  { target: [...LAYERS.flat(), "src/Root.js"], from: "src/adapters", message: "Only entry points import adapters." },
  { target: ["app", "src", "index.js"], from: ["dev", "tests"], message: "The release contains no dev/ or tests/." },
];

module.exports = defineConfig([
  globalIgnores(["**/.venv", "build", "android", "ios", ".data", "test-results", "**/dist", "**/.expo", "**/*.d.ts"]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    rules: {
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: [...layerZones, ...boundaryZones] }],
      "no-empty": "error",
      "prefer-const": "error",
    },
  },
  {
    files: ["app/**", "src/**", "index.js"],
    rules: { "no-console": "error", "no-restricted-globals": ["error", "__DEV__", "document", "localStorage"] },
  },
  {
    files: ["*.config.js", "plugins/**", "dev/{benchmarks,screenshots,scripts}/**", "dev/*.config.js", "tests/**"],
    languageOptions: { globals: globals.node },
  },
  { files: ["tests/**"], ignores: ["tests/e2e/**"], languageOptions: { globals: globals.jest } },
]);
