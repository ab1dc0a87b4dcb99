import { execFileSync, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { loadEnvironment } from "../../../dev/scripts/environment";
import { findServerPython, waitForServerDescription } from "../../../dev/scripts/python";
import { createRealServerControls } from "./createRealServerControls";

// Tests call reconcile() themselves, so that no exchange runs between two of their steps.
const SERVE_OPTIONS = "--test-controls --api-port 0 --proxy-port 0 --svws-port 0 --reconcile-seconds 86400".split(" ");

function createTestEnvironment() {
  const environment = loadEnvironment();
  const databaseUrl = new URL(environment.DATABASE_URL);
  databaseUrl.pathname = `/pultino_test_${randomUUID().replaceAll("-", "")}`;
  return { ...environment, DATABASE_URL: databaseUrl.href };
}

/** Starts the server with the demo school, on its own database and on free ports. stop() removes all of it. */
export async function startRealServer({ serveArguments = [] } = {}) {
  const pythonPath = findServerPython();
  const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "pultino-server-"));
  const spawnOptions = { env: createTestEnvironment(), stdio: ["ignore", "ignore", "inherit"] };
  const buildArguments = (command) => ["-m", "pultino_dev", command, "--data-directory", dataDirectory];
  const serverProcess = spawn(
    pythonPath,
    [...buildArguments("serve"), ...SERVE_OPTIONS, ...serveArguments],
    spawnOptions,
  );
  const exitEvent = once(serverProcess, "exit");

  async function stopServer() {
    serverProcess.kill();
    await exitEvent;
    execFileSync(pythonPath, buildArguments("reset"), spawnOptions);
  }

  const getExitStatus = () => serverProcess.exitCode ?? serverProcess.signalCode;
  const description = await waitForServerDescription(dataDirectory, () => getExitStatus() !== null);
  if (!description) {
    await stopServer();
    throw new Error(`pultino_dev serve exited with status ${getExitStatus()} before it was ready`);
  }
  return { ...description, ...createRealServerControls(description), stop: stopServer };
}
