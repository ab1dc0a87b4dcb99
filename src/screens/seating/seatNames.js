import { formatFullName } from "../../domain/names";

const NAME_FORMATS = [
  (student) => student.firstName.split(" ")[0],
  (student) => `${student.firstName.split(" ")[0]} ${Array.from(student.lastName)[0]}.`,
];

function getSeatName(student, students) {
  const isUnique = (formatName) => students.filter((other) => formatName(other) === formatName(student)).length === 1;
  const formatName = NAME_FORMATS.find(isUnique) ?? formatFullName;
  return formatName(student);
}

/** The students who can have a seat, each with `seatName`: the shortest name that is unique in the course. */
export function listSeatableStudents(courseStudents) {
  const students = courseStudents.filter((student) => !student.isFlagged);
  return students.map((student) => ({ ...student, seatName: getSeatName(student, students) }));
}
