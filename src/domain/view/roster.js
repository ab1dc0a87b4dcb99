import { groupByKey, indexById } from "../collections";
import { compareNames, compareStudents } from "../names";

function compareTermsNewestFirst(first, second) {
  return compareNames(second.schoolYear, first.schoolYear) || second.half - first.half;
}

/** Sorts and indexes the rows of the roster tables. */
export function buildRoster({ terms, courses, students, enrollments, columns }) {
  const termsById = indexById(terms);
  const studentsById = indexById(students);
  const sortedCourses = courses
    .map((course) => ({ ...course, gradeEntryOpen: termsById[course.termId].gradeEntryOpen }))
    .sort((first, second) => compareNames(first.name, second.name) || compareNames(first.id, second.id));

  const studentsByCourse = Object.fromEntries(courses.map((course) => [course.id, []]));
  const enrollmentsByStudent = groupByKey(enrollments, (enrollment) => enrollment.studentId);
  for (const student of [...students].sort(compareStudents)) {
    for (const { courseId, isFlagged } of enrollmentsByStudent[student.id] ?? []) {
      studentsByCourse[courseId].push({ ...student, isFlagged });
    }
  }

  const columnsByCourse = Object.fromEntries(courses.map((course) => [course.id, []]));
  for (const column of [...columns].sort((first, second) => first.order - second.order)) {
    columnsByCourse[column.courseId].push(column);
  }

  return {
    terms: [...terms].sort(compareTermsNewestFirst),
    termsById,
    courses: sortedCourses,
    coursesById: indexById(sortedCourses),
    studentsById,
    studentsByCourse,
    columnsById: indexById(columns),
    columnsByCourse,
  };
}
