// Exports the dev entry for the browser and serves it on a free loopback port. All arguments go to `expo export`.
// PREVIEW_EXPORT_DIRECTORY names an existing export to serve instead.
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const http = require("node:http");
const path = require("node:path");
const { EXPO_CLI_PATH, ROOT_DIRECTORY, loadEnvironment, runScript } = require("./environment");

const CONTENT_TYPES = {
  ".html": "text/html",
  ".js": "text/javascript",
  ".css": "text/css",
  ".wasm": "application/wasm",
};

function exportPreview() {
  const devDirectory = path.join(ROOT_DIRECTORY, "dev");
  execFileSync(process.execPath, [EXPO_CLI_PATH, "export", "--platform", "web", ...process.argv.slice(2)], {
    cwd: devDirectory,
    env: loadEnvironment(),
  });
  return path.join(devDirectory, "dist");
}

runScript(() => {
  const directory = process.env.PREVIEW_EXPORT_DIRECTORY ?? exportPreview();
  const server = http.createServer((request, response) => {
    const requestedPath = path.join(directory, new URL(request.url, "http://localhost").pathname);
    const isFile = fs.statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
    const filePath = isFile ? requestedPath : path.join(directory, "index.html");
    response.setHeader("Content-Type", CONTENT_TYPES[path.extname(filePath)] ?? "application/octet-stream");
    fs.createReadStream(filePath).pipe(response);
  });
  server.listen(0, "localhost", () => console.log(`Serving the preview at http://localhost:${server.address().port}`));
});
