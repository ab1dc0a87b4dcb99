import fs from "node:fs";
import path from "node:path";
import { ROOT_DIRECTORY } from "../../dev/scripts/environment";
import { createTemporaryDirectory, EXPO_TIMEOUT_MS, runExpo } from "./runExpo";

// The Hermes compiler has no build for Linux on Arm.
const BYTECODE_OPTIONS = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];

const outputDirectory = createTemporaryDirectory();

function readOutputJson(filePath) {
  return JSON.parse(fs.readFileSync(path.join(outputDirectory, filePath), "utf8"));
}

function listProjectSources(platform) {
  const { bundle } = readOutputJson("metadata.json").fileMetadata[platform];
  return readOutputJson(`${bundle}.map`).sources.filter((source) => !source.includes("node_modules"));
}

beforeAll(() => {
  runExpo(ROOT_DIRECTORY, ["export", "--source-maps", "--output-dir", outputDirectory, ...BYTECODE_OPTIONS]);
}, EXPO_TIMEOUT_MS);

describe.each(["ios", "android"])("the %s production bundle", (platform) => {
  test("contains the routes and the device adapters", () => {
    expect(listProjectSources(platform)).toEqual(
      expect.arrayContaining(["/app/_layout.js", "/src/adapters/database.js"]),
    );
  });

  test("contains nothing from dev/ or tests/", () => {
    expect(listProjectSources(platform).filter((source) => /^\/(dev|tests)\//.test(source))).toEqual([]);
  });
});
