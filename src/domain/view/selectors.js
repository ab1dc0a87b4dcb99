export function selectGradebook(view, courseId) {
  return view.gradebooks.find((gradebook) => gradebook.course.id === courseId);
}

/** The teacher's choice while that term is on the device, otherwise the current term. Null before the first sync. */
export function selectSelectedTerm({ serverState: { roster, metadata } }) {
  const currentTerm = roster.terms.find((term) => term.isCurrent);
  return roster.termsById[metadata.selectedTermId] ?? currentTerm ?? roster.terms[0] ?? null;
}

/** Filters a term's items { courseId, studentId }. A class teacher's course has all of its students' items. */
function selectCourseItems(gradebook, items) {
  if (gradebook.course.subject !== null) return items.filter((item) => item.courseId === gradebook.course.id);
  const studentIds = new Set(gradebook.students.map((student) => student.id));
  return items.filter((item) => studentIds.has(item.studentId));
}

export function selectCourseAbsences(view, courseId) {
  const gradebook = selectGradebook(view, courseId);
  if (!gradebook) return [];
  return selectCourseItems(
    gradebook,
    view.absences.filter((absence) => absence.termId === gradebook.course.termId),
  );
}

export function selectExternalAbsenceTotals(view, courseId) {
  const gradebook = selectGradebook(view, courseId);
  if (!gradebook) return [];
  return selectCourseItems(gradebook, view.serverState.roster.termsById[gradebook.course.termId].externalAbsenceTotals);
}

export function sumTotalsByStudent(totals) {
  const sums = {};
  for (const { studentId, hours, unexcusedHours } of totals) {
    sums[studentId] ??= { hours: 0, unexcusedHours: 0 };
    sums[studentId].hours += hours;
    sums[studentId].unexcusedHours += unexcusedHours;
  }
  return sums;
}
