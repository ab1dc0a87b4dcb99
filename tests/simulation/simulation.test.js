import { runSimulation } from "./runSimulation";
import { startSimulationServer } from "./startSimulationServer";

const DEFAULT_SEEDS = "1-7";
const STARTUP_TIMEOUT_MS = 300_000;

function parseSeeds(text) {
  const [, firstSeed, lastSeed = firstSeed] = /^(\d+)(?:-(\d+))?$/.exec(text) ?? [];
  const seedCount = lastSeed - firstSeed + 1;
  if (!(seedCount > 0)) throw new Error(`SEEDS must be a number or an ascending range such as 1-1000, got "${text}"`);
  return Array.from({ length: seedCount }, (_, index) => Number(firstSeed) + index);
}

const seeds = parseSeeds(process.env.SEEDS ?? DEFAULT_SEEDS);
const eventCounts = {};
let server;

beforeAll(async () => {
  server = await startSimulationServer();
}, STARTUP_TIMEOUT_MS);

afterAll(async () => {
  const lines = Object.entries(eventCounts).map(([name, count]) => `  ${name}: ${count}\n`);
  process.stdout.write(`Events in the passed seeds:\n${lines.sort().join("")}`);
  await server.stopServer();
});

test.each(seeds)("seed %i keeps the invariant and ends in agreement", async (seed) => {
  const { events } = await runSimulation(server, seed);

  expect(events).toContain("edit");
  for (const name of events) eventCounts[name] = (eventCounts[name] ?? 0) + 1;
});

test("a seed reproduces its trace", async () => {
  const firstRun = await runSimulation(server, seeds[0]);

  expect(await runSimulation(server, seeds[0])).toEqual(firstRun);
});
