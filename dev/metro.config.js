const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// By default Metro watches only the workspaces and node_modules, and would serve stale app code.
config.watchFolders.push(...["app", "assets", "src"].map((name) => path.join(__dirname, "..", name)));

// In the browser, expo-sqlite runs as WebAssembly.
config.resolver.assetExts.push("wasm");

module.exports = config;
