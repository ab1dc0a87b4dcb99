import fs from "node:fs";
import path from "node:path";

const APP_DIRECTORY = path.resolve(__dirname, "../../app");

// The routes load on import, so that transforming them does not count towards the first test's timeout.
const moduleByKey = new Map(
  fs
    .readdirSync(APP_DIRECTORY, { recursive: true })
    .filter((filePath) => filePath.endsWith(".js"))
    .map((filePath) => [`./${filePath}`, require(path.join(APP_DIRECTORY, filePath))]),
);

/** Replaces src/routeContext.js, because require.context exists only in Metro. */
export const routeContext = Object.assign((key) => moduleByKey.get(key), { keys: () => [...moduleByKey.keys()] });
