// Steps of the administrator, the school office and the exchange with the school system.
import assert from "node:assert/strict";
import { formatCellKey, formatValue } from "../values";
import { drawGrade } from "./teacherSteps";

const IMPORT_FAULTS = [
  { name: "lost import response", lostResponseCount: 1 },
  { name: "delayed import", delayedImportCount: 1 },
];

export function setGradeEntry({ server, trace }, isOpen) {
  trace.addLine(`the administrator ${isOpen ? "opens" : "locks"} grade entry`);
  return server.postControl("/grade-entry", { isOpen });
}

export function setCourseAccess({ server, trace }, teacher, hasAccess) {
  trace.addLine(`the administrator ${hasAccess ? "assigns" : "unassigns"} teacher ${teacher.id}`);
  return server.postControl("/access", { courseId: server.school.courseId, teacherId: teacher.id, hasAccess });
}

export function changeGradeEntry(simulation) {
  return setGradeEntry(simulation, simulation.random.drawChance(0.6));
}

export function reassignCourse(simulation) {
  const { random, server } = simulation;
  return setCourseAccess(simulation, random.drawItem(server.teachers), random.drawChance(0.75));
}

export async function resolveUnknownOutcome({ server, oracle, random, trace }) {
  const { unresolvedOutcomes } = oracle;
  if (unresolvedOutcomes.length === 0) return;
  const [{ id, key, isIncluded }] = unresolvedOutcomes.splice(random.drawInteger(0, unresolvedOutcomes.length - 1), 1);
  trace.addLine(`the administrator resolves the unknown outcome of ${key} with isIncluded ${isIncluded}`);
  trace.countEvent("unknown outcome");
  await server.postControl(`/unknown-outcomes/${id}`, { isIncluded });
}

async function postOfficeChange({ server, oracle }, studentId, route, body) {
  await server.postControl(`/office/courses/${server.school.courseId}/students/${studentId}/${route}`, body);
  await oracle.recordState();
}

export function editOfficeGrade(simulation) {
  const { random, server, trace } = simulation;
  const cell = random.drawItem(server.school.cells);
  const grade = { columnId: cell.columnId, value: drawGrade(random) };
  trace.addLine(`the office sets ${formatCellKey(cell)} = ${formatValue(grade)}`);
  return postOfficeChange(simulation, cell.studentId, "grade", grade);
}

export function addOfficeAbsence(simulation) {
  const { random, server, trace } = simulation;
  const studentId = random.drawItem(server.school.studentIds);
  const hours = random.drawInteger(1, 4);
  const unexcusedHours = random.drawInteger(0, hours);
  trace.addLine(`the office adds ${hours} h, ${unexcusedHours} unexcused, for student ${studentId}`);
  simulation.officeAbsences.push({ studentId, hours, unexcusedHours });
  return postOfficeChange(simulation, studentId, "term-hours", { hours, unexcusedHours });
}

/** A fault applies to the first import, and ends the reconciliation with an error. */
export async function runReconciliation({ server, oracle, trace }, { name: faultName, ...faults } = {}) {
  await server.postControl("/office/faults", faults);
  const { errorCode } = await server.postControl("/reconcile");
  trace.addLine(`the reconciliation ends with ${errorCode ? faultName : "success"}`);
  if (errorCode) {
    assert(faultName && errorCode === "server_error", `Reconciliation failed with errorCode ${errorCode}`);
    trace.countEvent(faultName);
  }
  await oracle.checkReconciliation({ isSuccessful: !errorCode });
}

export function runFaultyReconciliation(simulation) {
  const { random } = simulation;
  return runReconciliation(simulation, random.drawChance(0.6) ? random.drawItem(IMPORT_FAULTS) : {});
}

export async function applyDelayedImports({ server, oracle, trace }) {
  trace.addLine("the delayed imports reach the school system");
  await server.postControl("/office/apply-delayed-imports");
  await oracle.checkDelayedImports();
}
