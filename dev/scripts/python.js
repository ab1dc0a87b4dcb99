const { spawnSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");
const { setTimeout: sleep } = require("node:timers/promises");
const { ROOT_DIRECTORY, ScriptError } = require("./environment");

const POLL_INTERVAL_MS = 100;

/** Returns the path of the Python in which Poetry installed the server. */
function findServerPython() {
  const poetry = spawnSync("poetry", ["env", "info", "--executable"], {
    cwd: path.join(ROOT_DIRECTORY, "server"),
    encoding: "utf8",
  });
  if (poetry.error) {
    throw new ScriptError(
      "Poetry is not on PATH. Install it (`pipx install poetry`), then run `poetry install --project server`.",
    );
  }
  const pythonPath = poetry.stdout.trim();
  if (poetry.status !== 0 || spawnSync(pythonPath, ["-I", "-c", "import pultino"]).status !== 0) {
    throw new ScriptError(
      `The server's packages are not installed. Run \`poetry install --project server\`.\n${poetry.stderr}`.trim(),
    );
  }
  return pythonPath;
}

/** `pultino_dev serve` writes its addresses and logins to this file when it is ready. */
function getDescriptionPath(dataDirectory) {
  return path.join(dataDirectory, "server.json");
}

/** Resolves to the content of the description file, or to null as soon as hasExited returns true. */
async function waitForServerDescription(dataDirectory, hasExited) {
  const descriptionPath = getDescriptionPath(dataDirectory);
  while (!hasExited()) {
    if (fs.existsSync(descriptionPath)) {
      return JSON.parse(fs.readFileSync(descriptionPath, "utf8"));
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return null;
}

module.exports = { findServerPython, getDescriptionPath, waitForServerDescription };
