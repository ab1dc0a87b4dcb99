// Runs the server's Python with the development environment: node runPython.js -m MODULE [ARGUMENT...]
const { spawnSync } = require("node:child_process");
const { loadEnvironment, runScript } = require("./environment");
const { findServerPython } = require("./python");

runScript(() => {
  const { status } = spawnSync(findServerPython(), process.argv.slice(2), { env: loadEnvironment(), stdio: "inherit" });
  process.exitCode = status ?? 1;
});
