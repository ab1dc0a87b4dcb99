import { useState } from "react";

import { useAbsences } from "../../hooks/useAbsences";
import { useGradebook } from "../../hooks/useGradebook";
import { MissingRecord } from "../courses/MissingRecord";
import { AbsenceForm } from "./AbsenceForm";

/** Edits the entry `absenceId`, or records one for each of `studentIds`. */
export function AbsenceFormScreen({ courseId, absenceId, studentIds }) {
  const gradebook = useGradebook(courseId);
  const absences = useAbsences(courseId);
  // The entry as it was when the form opened gives the base version, and the values that Undo restores.
  const [absence] = useState(() => absences.find(({ id }) => id === absenceId));
  const selectedIds = absence ? [absence.studentId] : studentIds;
  const students = gradebook?.students.filter(({ id, isFlagged }) => !isFlagged && selectedIds.includes(id)) ?? [];
  if (students.length === 0) return <MissingRecord />;
  return <AbsenceForm course={gradebook.course} students={students} absence={absence} />;
}
