export function findById(rows, id) {
  return rows.find((row) => row.id === id);
}

export function findCurrentTerm(school) {
  return school.terms.find((term) => term.isCurrent);
}

export function getTeacherName(school, teacherId) {
  return findById(school.teachers, teacherId)?.displayName ?? null;
}

export function listAssignedCourses(school, teacherId) {
  return school.courses.filter(
    (course) => course.teacherIds.includes(teacherId) && findById(school.terms, course.termId),
  );
}

export function collectStudentIds(courses) {
  return new Set(courses.flatMap((course) => course.studentIds));
}

/** An absence is editable in its own course, and in the class teacher's course of the same term. */
export function canEditAbsence(school, assignedCourses, { courseId, studentId }) {
  const termId = findById(school.courses, courseId)?.termId;
  return assignedCourses.some(
    (course) =>
      course.studentIds.includes(studentId) &&
      (course.id === courseId || (course.subject === null && course.termId === termId)),
  );
}

export function unseatOtherStudents(room, courses) {
  const studentIds = collectStudentIds(courses);
  return {
    ...room,
    seats: room.seats.map((seat) => (studentIds.has(seat.studentId) ? seat : { ...seat, studentId: null })),
  };
}
