// Writes the OpenAPI document and the app's types. With --check it only reports a file that is out of date.
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");
const { parseArgs } = require("node:util");
const { ROOT_DIRECTORY, ScriptError, loadEnvironment, runScript } = require("./environment");
const { findServerPython } = require("./python");

async function generateFiles() {
  const { default: generateTypes, astToString, COMMENT_HEADER } = await import("openapi-typescript");
  const documentJson = execFileSync(findServerPython(), ["-m", "pultino.openapi"], {
    env: loadEnvironment(),
    encoding: "utf8",
  });
  const types = astToString(await generateTypes(JSON.parse(documentJson)));
  return { "server/openapi.json": documentJson, "src/api/schema.d.ts": COMMENT_HEADER + types };
}

runScript(async () => {
  const { values: options } = parseArgs({ options: { check: { type: "boolean" } } });
  for (const [relativePath, content] of Object.entries(await generateFiles())) {
    const filePath = path.join(ROOT_DIRECTORY, relativePath);
    if (!options.check) {
      fs.writeFileSync(filePath, content);
    } else if (fs.readFileSync(filePath, "utf8") !== content) {
      throw new ScriptError(`${relativePath} is out of date. Run \`npm run generate:api\`.`);
    }
  }
});
