// The cells are { partialGrade: { courseId: { studentId: { columnId: cell } } }, reportGrade: { courseId: { studentId:
// cell } } }. A grade with neither a record nor a change has no cell.
import { groupByKey } from "../collections";
import { isOpenChange } from "../sync/changeQueue";
import { getRecordKey, parseGradeRecordId } from "../sync/records";

export const EMPTY_CELLS = { partialGrade: {}, reportGrade: {} };

function buildCell({ record, changes = [], course, isTransferable }) {
  if (!record && changes.length === 0) return undefined;
  const openChange = changes.findLast(isOpenChange);
  return {
    value: (openChange ?? record)?.payload?.value ?? null,
    version: record?.version ?? course.serverVersion,
    dirty: openChange !== undefined,
    hasConflict: changes.some((change) => change.state === "conflict"),
    hasRejection: changes.some((change) => change.state === "rejected"),
    isTransferable,
  };
}

/**
 * Builds the cells of `targets`, each { entity, recordId }, from the server's records and `changes`. All other cells are
 * taken from `cells`, and only the objects on the path to a target's cell are copied.
 */
export function rebuildCells({ roster, untransferableIds, recordsByKey }, cells, targets, changes) {
  const gradeTargets = targets.filter(({ entity }) => entity in EMPTY_CELLS);
  const recordIds = new Set(gradeTargets.map((target) => target.recordId));
  const changesByKey = groupByKey(
    changes.filter((change) => recordIds.has(change.recordId)),
    getRecordKey,
  );
  const nextCells = { ...cells };
  const copies = new Set();

  function copyChild(parent, key) {
    if (!copies.has(parent[key])) {
      parent[key] = { ...parent[key] };
      copies.add(parent[key]);
    }
    return parent[key];
  }

  for (const target of gradeTargets) {
    const { entity, recordId } = target;
    const { parentId, studentId } = parseGradeRecordId(recordId);
    const column = entity === "partialGrade" ? roster.columnsById[parentId] : undefined;
    const course = roster.coursesById[entity === "partialGrade" ? column?.courseId : parentId];
    // A late conflict can outlive its column or course.
    if (!course) continue;

    const recordKey = getRecordKey(target);
    const isTransferable = column?.isTransferable !== false && !untransferableIds.has(recordId);
    const record = recordsByKey.get(recordKey);
    const cell = buildCell({ record, changes: changesByKey[recordKey], course, isTransferable });
    const parent = (column ? [entity, course.id, studentId] : [entity, course.id]).reduce(copyChild, nextCells);
    const cellKey = column?.id ?? studentId;
    if (cell) parent[cellKey] = cell;
    else delete parent[cellKey];
  }
  return nextCells;
}
