const fs = require("node:fs");
const path = require("node:path");
const { parseEnv } = require("node:util");

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const EXPO_CLI_PATH = path.join(ROOT_DIRECTORY, "node_modules/expo/bin/cli");

/** Its message tells the developer what to do, so scripts print it without a stack trace. */
class ScriptError extends Error {}

function readEnvFile(fileName) {
  const filePath = path.join(ROOT_DIRECTORY, fileName);
  return fs.existsSync(filePath) ? parseEnv(fs.readFileSync(filePath, "utf8")) : {};
}

/** The environment of every child process. */
function loadEnvironment() {
  return {
    // Expo's CLI needs no account and no service of Expo.
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    ...readEnvFile(".env.example"),
    ...readEnvFile(".env"),
    ...process.env,
    PYTHONPATH: path.join(ROOT_DIRECTORY, "dev/server"),
    PYTHONUNBUFFERED: "1",
  };
}

async function runScript(main) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof ScriptError ? error.message : error);
    process.exitCode = 1;
  }
}

module.exports = { EXPO_CLI_PATH, ROOT_DIRECTORY, ScriptError, loadEnvironment, runScript };
