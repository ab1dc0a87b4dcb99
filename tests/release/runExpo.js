import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { EXPO_CLI_PATH, loadEnvironment } from "../../dev/scripts/environment";

export const EXPO_TIMEOUT_MS = 900_000;

export function runExpo(directory, expoArguments) {
  // Jest's NODE_ENV of "test" would change how Babel compiles the app.
  const env = { ...loadEnvironment(), NODE_ENV: "production" };
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
    cwd: directory,
    env,
    stdio: "pipe",
    timeout: EXPO_TIMEOUT_MS,
  });
}

/** The directory is deleted after the last test of the file. */
export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "pultino-release-"));
  afterAll(() => fs.rmSync(directory, { recursive: true }));
  return directory;
}
