// Starts Metro for the dev entry, and the server, to which it passes all arguments. With --fake it starts Metro alone.
const { once } = require("node:events");
const { spawn } = require("node:child_process");
const fs = require("node:fs");
const net = require("node:net");
const path = require("node:path");
const { EXPO_CLI_PATH, ROOT_DIRECTORY, ScriptError, loadEnvironment, runScript } = require("./environment");
const { findServerPython, getDescriptionPath, waitForServerDescription } = require("./python");

const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, ".data");
const environment = loadEnvironment();
const previewUrl = `http://localhost:${environment.PREVIEW_PORT}`;
const children = [];
let isStopping = false;

function stopChildren(exitCode) {
  if (!isStopping) {
    isStopping = true;
    process.exitCode = exitCode;
    children.forEach((child) => child.kill());
  }
}

/** The exit of one child stops the other. */
function startChild(command, commandArguments, variables) {
  const child = spawn(command, commandArguments, {
    env: { ...environment, ...variables },
    stdio: ["ignore", "pipe", "inherit"],
  });
  // Without a terminal as its output, Expo's CLI does not push the addresses and logins out of view with its menu.
  child.stdout.pipe(process.stdout);
  child.on("exit", (exitCode) => stopChildren(exitCode ?? 1));
  children.push(child);
}

async function checkPreviewPort() {
  const listener = net.createServer().listen(Number(environment.PREVIEW_PORT));
  try {
    await once(listener, "listening");
  } catch (error) {
    throw new ScriptError(
      `Cannot use port ${environment.PREVIEW_PORT} (${error.code}). Free it, or set PREVIEW_PORT in .env.`,
    );
  }
  await once(listener.close(), "close");
}

function startMetro(variables) {
  const expoArguments = ["start", path.join(ROOT_DIRECTORY, "dev"), "--dev-client", "--port", environment.PREVIEW_PORT];
  startChild(process.execPath, [EXPO_CLI_PATH, ...expoArguments], variables);
}

async function startWithServer(serverArguments) {
  const { API_PORT, PROXY_PORT, SVWS_PORT } = environment;
  const portArguments = ["--api-port", API_PORT, "--proxy-port", PROXY_PORT, "--svws-port", SVWS_PORT];
  fs.rmSync(getDescriptionPath(DATA_DIRECTORY), { force: true });
  startChild(findServerPython(), [
    "-m",
    "pultino_dev",
    "serve",
    "--data-directory",
    DATA_DIRECTORY,
    ...portArguments,
    ...serverArguments,
  ]);
  startMetro({
    EXPO_PUBLIC_API_URL: `https://localhost:${API_PORT}`,
    EXPO_PUBLIC_PROXY_URL: `http://localhost:${PROXY_PORT}`,
  });

  const description = await waitForServerDescription(DATA_DIRECTORY, () => isStopping);
  if (description) {
    const pairingQuery = new URLSearchParams({ server: description.apiUrl, code: description.pairingCode });
    console.log(`  App preview          ${previewUrl}\n  With code filled in  ${previewUrl}/pair?${pairingQuery}\n`);
  }
}

runScript(async () => {
  const scriptArguments = process.argv.slice(2);
  await checkPreviewPort();
  process.on("SIGINT", () => stopChildren(0));
  process.on("SIGTERM", () => stopChildren(0));
  if (scriptArguments.includes("--fake")) {
    startMetro();
    console.log(`\n  App preview on the fake server: ${previewUrl}\n`);
  } else {
    await startWithServer(scriptArguments);
  }
});
