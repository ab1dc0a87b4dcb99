const MAX_SUFFIX_LENGTH = 3;

const getGivenName = (student) => student.firstName.split(" ")[0];

/** The shortest prefix of the last name that is unique among the students with the same given name. */
function getNameSuffix(student, students) {
  const conflictingStudents = students.filter(
    (other) => other !== student && getGivenName(other) === getGivenName(student),
  );
  if (conflictingStudents.length === 0) return "";
  let prefix = "";
  for (const letter of Array.from(student.lastName).slice(0, MAX_SUFFIX_LENGTH)) {
    prefix += letter;
    if (!conflictingStudents.some((other) => other.lastName.startsWith(prefix))) break;
  }
  return `${prefix}.`;
}

/** The students who can have a seat, each with a short `seatName` and its parts `givenName` and `nameSuffix`. */
export function listSeatableStudents(courseStudents) {
  const students = courseStudents.filter((student) => !student.isFlagged);
  return students.map((student) => {
    const givenName = getGivenName(student);
    const nameSuffix = getNameSuffix(student, students);
    return { ...student, givenName, nameSuffix, seatName: `${givenName} ${nameSuffix}`.trim() };
  });
}
