/** False for a flagged course or student. A sync has then removed their synced records, and the rest is read-only. */
export function isInScope(course, student) {
  return !course.isFlagged && !student.isFlagged;
}
