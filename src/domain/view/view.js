import { groupByKey, listSymmetricDifference, reuseUnchanged } from "../collections";
import { indexOverlay } from "../sync/changeQueue";
import { rebuildCells } from "./gradeCells";
import { listAbsences, listIncomingShares, listLateConflicts, listPlans, listWarnings } from "./recordLists";

function buildGradebooks({ roster }, cells, overlay) {
  const changesByCourse = groupByKey(overlay.values(), (change) => change.courseId);
  return roster.courses.map((course) => {
    const students = roster.studentsByCourse[course.id];
    const enrolledStudents = students.filter((student) => !student.isFlagged);
    const reportGrades = cells.reportGrade[course.id] ?? {};
    return {
      course: {
        ...course,
        studentCount: enrolledStudents.length,
        pendingCount: changesByCourse[course.id]?.length ?? 0,
        reportGradeCount: enrolledStudents.filter((student) => reportGrades[student.id]?.value).length,
      },
      students,
      columns: roster.columnsByCourse[course.id],
      partialGrades: cells.partialGrade[course.id] ?? {},
      reportGrades,
    };
  });
}

/**
 * What screens show: the server's state overlaid with the changes. Whatever equals previousView keeps its identity.
 * While serverState stays the same, only the cells and lists of the changes that were added or removed are rebuilt.
 */
export function buildView(serverState, changes, previousView = {}) {
  const hasSameServerState = previousView.serverState === serverState;
  const baseView = hasSameServerState ? previousView : { changes: [], lateConflicts: [], cells: serverState.cells };
  const differingChanges = listSymmetricDifference(baseView.changes, changes);

  function updateList(name, entity, buildList) {
    const isOfEntity = (change) => change.entity === entity;
    if (hasSameServerState && !differingChanges.some(isOfEntity)) return previousView[name];
    return reuseUnchanged(previousView[name], buildList(serverState, changes.filter(isOfEntity)));
  }

  const overlay = indexOverlay(changes);
  const lateConflicts = updateList("lateConflicts", "lateConflict", listLateConflicts);
  const staleTargets = [...differingChanges, ...listSymmetricDifference(baseView.lateConflicts, lateConflicts)];
  const cells = reuseUnchanged(
    previousView.cells,
    rebuildCells(serverState, baseView.cells, staleTargets, [...changes, ...lateConflicts]),
  );
  return {
    serverState,
    changes,
    overlay,
    lateConflicts,
    cells,
    gradebooks: reuseUnchanged(previousView.gradebooks, buildGradebooks(serverState, cells, overlay)),
    absences: updateList("absences", "absence", listAbsences),
    warnings: updateList("warnings", "warning", listWarnings),
    plans: updateList("plans", "seatingPlan", listPlans),
    incomingShares: updateList("incomingShares", "planShare", listIncomingShares),
  };
}
