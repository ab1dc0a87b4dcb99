import { indexOverlay } from "../sync/changeQueue";
import { parseGradeRecordId } from "../sync/records";

/**
 * Merges updates [{ entity, recordId, fields }] into the cells of
 * { partialGrade: { courseId: { studentId: { columnId: cell } } }, reportGrade: { courseId: { studentId: cell } } }.
 * Only the objects on the path to an updated cell are copied.
 */
function updateCells({ roster, untransferableIds }, cells, updates) {
  const nextCells = { ...cells };
  const copies = new Set();

  function copyChild(parent, key) {
    if (!copies.has(parent[key])) {
      parent[key] = { ...parent[key] };
      copies.add(parent[key]);
    }
    return parent[key];
  }

  for (const { entity, recordId, fields } of updates) {
    const { parentId, studentId } = parseGradeRecordId(recordId);
    const column = entity === "partialGrade" ? roster.columnsById[parentId] : undefined;
    const course = roster.coursesById[entity === "partialGrade" ? column?.courseId : parentId];
    // A late conflict can outlive its column or course.
    if (!course) continue;
    const path = column ? [entity, course.id, studentId, column.id] : [entity, course.id, studentId];
    const cell = path.reduce(copyChild, nextCells);
    const isTransferable = column?.isTransferable !== false && !untransferableIds.has(recordId);
    const blankCell = { value: null, version: course.serverVersion, dirty: false, hasConflict: false, isTransferable };
    Object.assign(cell, { ...blankCell, ...cell }, fields);
  }
  return nextCells;
}

function listUpdates(items, getFields) {
  return items
    .filter(({ entity }) => entity === "partialGrade" || entity === "reportGrade")
    .map((item) => ({ entity: item.entity, recordId: item.recordId, fields: getFields(item) }));
}

export function buildServerCells(serverState, records) {
  const updates = listUpdates(records, ({ payload, version }) => ({ value: payload?.value ?? null, version }));
  return updateCells(serverState, { partialGrade: {}, reportGrade: {} }, updates);
}

export function overlayCells(serverState, changes) {
  const conflicts = changes.filter((change) => change.state === "conflict");
  return updateCells(serverState, serverState.cells, [
    ...listUpdates([...indexOverlay(changes).values()], ({ payload }) => ({
      value: payload?.value ?? null,
      dirty: true,
    })),
    ...listUpdates(conflicts, () => ({ hasConflict: true })),
  ]);
}
