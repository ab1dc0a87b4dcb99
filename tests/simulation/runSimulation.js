import { createHash } from "node:crypto";
import { createRandom } from "../../dev/fake-server/demo/random";
import { disposeTestDatabases } from "../support/adapters/createTestDatabase";
import { createFaultyNetwork } from "./createFaultyNetwork";
import { createSimulatedDevice } from "./createSimulatedDevice";
import { checkAgreement } from "./oracle/checkAgreement";
import { createOracle } from "./oracle/createOracle";
import * as appSteps from "./steps/appSteps";
import * as schoolSteps from "./steps/schoolSteps";
import * as teacherSteps from "./steps/teacherSteps";

const STEP_COUNT = 70;
const MAX_SETTLING_ROUND_COUNT = 20;
// Consecutive steps on one device produce the races between the teacher and a running sync.
const DEVICE_SWITCH_PROBABILITY = 0.35;

function expandWeights(weightedSteps) {
  return weightedSteps.flatMap(([step, weight]) => Array(weight).fill(step));
}

const TEACHER_STEPS = expandWeights([
  [teacherSteps.editGrade, 10],
  [teacherSteps.addAbsence, 2],
  [teacherSteps.openAbsenceForm, 3],
  [teacherSteps.deleteAbsence, 1],
  [teacherSteps.discardChange, 2],
  [teacherSteps.reapplyChange, 4],
]);

function runTeacherStep(simulation, device) {
  const runStep = device.absenceForm ? teacherSteps.saveAbsenceForm : simulation.random.drawItem(TEACHER_STEPS);
  return runStep(simulation, device);
}

async function runTeacherStepAfterResponse(simulation, device) {
  await appSteps.advanceAppToNextResponse(simulation, device);
  await runTeacherStep(simulation, device);
}

async function deliverDelayedRequest({ network }) {
  if (network.hasDelayedRequests()) await network.deliverDelayedRequest();
}

const STEPS = expandWeights([
  [runTeacherStep, 46],
  [runTeacherStepAfterResponse, 18],
  [appSteps.advanceApp, 12],
  [appSteps.terminateAndRelaunchApp, 3],
  [deliverDelayedRequest, 3],
  [schoolSteps.changeGradeEntry, 3],
  [schoolSteps.reassignCourse, 4],
  [schoolSteps.resolveUnknownOutcome, 1],
  [schoolSteps.editOfficeGrade, 3],
  [schoolSteps.addOfficeAbsence, 2],
  [schoolSteps.runFaultyReconciliation, 4],
  [schoolSteps.applyDelayedImports, 1],
]);

async function createSimulation(server, seed, trace) {
  await server.postControl("/reset");
  // The generator's sequences for consecutive seeds are multiples of each other.
  const random = createRandom(createHash("sha256").update(String(seed)).digest().readUInt32BE());
  const oracle = await createOracle(server, trace);
  const network = createFaultyNetwork({ server, oracle, random, trace });
  const uuids = [];

  function createUuid() {
    uuids.push(`${String(uuids.length).padStart(8, "0")}-0000-4000-8000-000000000000`);
    return uuids.at(-1);
  }

  const [teacher, coTeacher] = server.teachers;
  const devices = Object.entries({ phone: teacher, tablet: teacher, "co-teacher": coTeacher }).map(([name, owner]) =>
    createSimulatedDevice({ name, teacher: owner, createUuid, sendRequest: network.sendRequest }),
  );
  return { server, random, trace, oracle, network, devices, uuids, createUuid, officeAbsences: [] };
}

async function runRandomSteps(simulation) {
  const { random, devices, network } = simulation;
  let device = devices[0];
  network.setFaultInjection(true);
  for (let index = 0; index < STEP_COUNT; index += 1) {
    if (random.drawChance(DEVICE_SWITCH_PROBABILITY)) device = random.drawItem(devices);
    await random.drawItem(STEPS)(simulation, device);
  }
  network.setFaultInjection(false);
}

async function endFaults(simulation) {
  simulation.trace.addLine("the faults end");
  await schoolSteps.setGradeEntry(simulation, true);
  for (const teacher of simulation.server.teachers) await schoolSteps.setCourseAccess(simulation, teacher, true);
  for (const device of simulation.devices) await appSteps.runOperations(simulation, device);
}

/** Syncs, and reapplies or discards the refused changes, until the device's queue is empty. */
async function drainQueue(simulation, device) {
  const countRefusedChanges = () => device.listQueueItems().filter(({ canReapply }) => canReapply).length;
  await repeatUntilSettled(`the queue of ${device.name}`, async () => {
    if (device.listQueueItems().length === 0) return true;
    for (let remainingCount = countRefusedChanges(); remainingCount > 0; remainingCount -= 1) {
      await simulation.random.drawItem([teacherSteps.reapplyChange, teacherSteps.discardChange])(simulation, device);
    }
    await appSteps.completeSync(simulation, device);
    return false;
  });
}

/** Resolves to whether the round left nothing to resolve. Delayed messages arrive last, when they are most outdated. */
async function runSettlingRound(simulation) {
  const { devices, network, oracle } = simulation;
  for (const device of devices) await drainQueue(simulation, device);
  while (network.hasDelayedRequests()) await network.deliverDelayedRequest();
  while (oracle.unresolvedOutcomes.length > 0) await schoolSteps.resolveUnknownOutcome(simulation);
  await schoolSteps.runReconciliation(simulation);
  await schoolSteps.applyDelayedImports(simulation);
  for (const device of devices) await appSteps.completeSync(simulation, device);
  return oracle.unresolvedOutcomes.length === 0 && devices.every((device) => device.listQueueItems().length === 0);
}

async function repeatUntilSettled(subject, runRound) {
  for (let roundIndex = 0; roundIndex < MAX_SETTLING_ROUND_COUNT; roundIndex += 1) {
    if (await runRound()) return;
  }
  throw new Error(`No convergence of ${subject} after ${MAX_SETTLING_ROUND_COUNT} rounds without faults`);
}

/** Resolves to the lines of the trace and the names of the counted events. An error's message includes the trace. */
export async function runSimulation(server, seed) {
  const lines = [];
  const events = [];
  const trace = { addLine: (line) => lines.push(line), countEvent: (name) => events.push(name) };
  try {
    const simulation = await createSimulation(server, seed, trace);
    for (const device of simulation.devices) await appSteps.setUpDevice(simulation, device);
    await runRandomSteps(simulation);
    await endFaults(simulation);
    await repeatUntilSettled("the school", () => runSettlingRound(simulation));
    checkAgreement(simulation, await server.readState());
    return { lines, events };
  } catch (error) {
    throw new Error(`Seed ${seed} failed: ${error.message}\n\nTrace:\n${lines.join("\n")}`, { cause: error });
  } finally {
    disposeTestDatabases();
  }
}
