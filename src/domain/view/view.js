import { groupByKey, reuseUnchanged } from "../collections";
import { indexOverlay } from "../sync/changeQueue";
import { overlayCells } from "./gradeCells";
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

/** What screens show: the server's state overlaid with the changes. Whatever equals previousView keeps its identity. */
export function buildView(serverState, changes, previousView = {}) {
  const changesByEntity = reuseUnchanged(
    previousView.changesByEntity,
    groupByKey(changes, (change) => change.entity),
  );

  // A keypad tap must not pay for rebuilding thousands of absences.
  function updateList(name, entity, buildList) {
    const isCurrent =
      previousView.serverState === serverState && previousView.changesByEntity[entity] === changesByEntity[entity];
    if (isCurrent) return previousView[name];
    return reuseUnchanged(previousView[name], buildList(serverState, changesByEntity[entity] ?? []));
  }

  const overlay = indexOverlay(changes);
  const lateConflicts = updateList("lateConflicts", "lateConflict", listLateConflicts);
  const cells = overlayCells(serverState, [...changes, ...lateConflicts]);
  return {
    serverState,
    changes,
    changesByEntity,
    overlay,
    lateConflicts,
    gradebooks: reuseUnchanged(previousView.gradebooks, buildGradebooks(serverState, cells, overlay)),
    absences: updateList("absences", "absence", listAbsences),
    warnings: updateList("warnings", "warning", listWarnings),
    plans: updateList("plans", "seatingPlan", listPlans),
    incomingShares: updateList("incomingShares", "planShare", listIncomingShares),
  };
}
