// Steps in which a teacher acts on what one device shows at that moment, also during a sync.
import { listGradeValues } from "../../../src/domain/grades";
import { BLANK, formatAbsenceKey, formatCellKey, formatValue } from "../values";
import { runOperations } from "./appSteps";

const EXPECTED_REFUSAL_CODES = ["term_locked", "out_of_scope", "change_in_flight"];
const CLEAR_PROBABILITY = 0.2;
const IMMEDIATE_SAVE_PROBABILITY = 0.7;
const SAME_RECORD_PROBABILITY = 0.5;

export function drawGrade(random) {
  return random.drawChance(CLEAR_PROBABILITY) ? null : random.drawItem(listGradeValues("grades1to6"));
}

/** Starts the action. Its transaction runs at once, or stays blocked until later steps advance the app. */
async function performAction(simulation, device, { name, key, value, isDiscard = false }, runAction) {
  const { oracle, random, trace } = simulation;
  let isFinished = false;
  trace.addLine(`${device.name} starts the ${name} of ${key} = ${value}`);
  const finishAction = oracle.edits.startAction(device, { key, value, isDiscard });

  await device.startTask(async () => {
    try {
      await runAction();
      trace.addLine(`  ${device.name} has stored the ${name} of ${key}`);
      trace.countEvent(name);
      finishAction(true);
    } catch (error) {
      if (!EXPECTED_REFUSAL_CODES.includes(error.code)) throw error;
      trace.addLine(`  ${device.name} refuses the ${name} of ${key} with ${error.code}`);
      finishAction(false);
    }
    isFinished = true;
  });
  if (!random.drawChance(IMMEDIATE_SAVE_PROBABILITY)) return;
  while (!isFinished) await runOperations(simulation, device, 1);
}

/** edit is { name, key, value, seenValues }. An edit action creates its change IDs before it first blocks. */
function performEdit(simulation, device, edit, runAction) {
  return performAction(simulation, device, edit, () => {
    const uuidCount = simulation.uuids.length;
    const result = runAction(device.stores.editActions);
    simulation.oracle.uploads.recordEdit(device, simulation.uuids.slice(uuidCount), edit);
    return result;
  });
}

function listSeenValues({ oracle }, device, key, shownRecord) {
  return oracle.uploads.listSeenValues(device, {
    key,
    shownValue: formatValue(shownRecord),
    isDirty: shownRecord?.dirty,
  });
}

export function editGrade(simulation, device) {
  const { random, server } = simulation;
  const dirtyCells = server.school.cells.filter((cell) => device.getCell(cell)?.dirty);
  const isSameRecord = dirtyCells.length > 0 && random.drawChance(SAME_RECORD_PROBABILITY);
  const cell = random.drawItem(isSameRecord ? dirtyCells : server.school.cells);
  const grade = { ...cell, value: drawGrade(random) };
  const key = formatCellKey(cell);
  const seenValues = listSeenValues(simulation, device, key, device.getCell(cell));

  return performEdit(simulation, device, { name: "edit", key, value: formatValue(grade), seenValues }, (actions) =>
    cell.columnId ? actions.setPartialGrade(grade) : actions.setReportGrades(cell.courseId, [grade]),
  );
}

function saveAbsence(simulation, device, { absence, seenValues }) {
  const { drawInteger, drawChance } = simulation.random;
  const input = { ...absence, hours: drawInteger(1, 6), excused: drawChance(0.5), note: `note ${drawInteger(1, 3)}` };
  const edit = { name: "edit", key: formatAbsenceKey(input.id), value: formatValue(input), seenValues };
  return performEdit(simulation, device, edit, (actions) => actions.saveAbsences([input]));
}

export async function addAbsence(simulation, device) {
  const { random, server, createUuid } = simulation;
  const gradebook = random.drawItem(device.getView().gradebooks);
  if (!gradebook) return;
  const studentId = random.drawItem(server.school.studentIds);
  const absence = { id: createUuid(), courseId: gradebook.course.id, studentId, date: "2026-11-02" };
  await saveAbsence(simulation, device, { absence, seenValues: [BLANK] });
}

export function openAbsenceForm(simulation, device) {
  const absence = simulation.random.drawItem(device.getView().absences);
  if (!absence) return;
  const key = formatAbsenceKey(absence.id);
  simulation.trace.addLine(`${device.name} opens the form of ${key} = ${formatValue(absence)}`);
  device.absenceForm = {
    absence: { ...absence, original: absence },
    seenValues: listSeenValues(simulation, device, key, absence),
  };
}

export function saveAbsenceForm(simulation, device) {
  const form = device.absenceForm;
  device.absenceForm = null;
  return saveAbsence(simulation, device, form);
}

export async function deleteAbsence(simulation, device) {
  const absence = simulation.random.drawItem(device.getView().absences);
  if (!absence) return;
  const key = formatAbsenceKey(absence.id);
  const edit = { name: "edit", key, value: BLANK, seenValues: listSeenValues(simulation, device, key, absence) };
  await performEdit(simulation, device, edit, (actions) => actions.deleteAbsences([absence.id]));
}

export async function discardChange(simulation, device) {
  const item = simulation.random.drawItem(device.listQueueItems().filter(({ canDiscard }) => canDiscard));
  if (!item) return;
  await performAction(simulation, device, { ...item, name: "discard", isDiscard: true }, async () => {
    await device.stores.editActions.discardChange(item.id);
    simulation.oracle.uploads.recordDiscard(item.id);
  });
}

export async function reapplyChange(simulation, device) {
  const items = device.listQueueItems();
  const item = simulation.random.drawItem(items.filter(({ canReapply }) => canReapply));
  if (!item) return;
  const dirty = items.some(({ key, state }) => key === item.key && ["pending", "sent"].includes(state));
  const seenValues = listSeenValues(simulation, device, item.key, { ...item.serverPayload, dirty });
  const edit = { ...item, name: "reapply", seenValues };
  await performEdit(simulation, device, edit, (actions) => actions.reapplyChange(item.id));
}
