import { useState } from "react";

import { useGradebook } from "../../hooks/useGradebook";
import { useWarnings } from "../../hooks/useWarnings";
import { MissingRecord } from "../courses/MissingRecord";
import { WarningForm } from "./WarningForm";

/** Edits the unsynced notice `warningId`, or creates one for `studentId`. */
export function WarningFormScreen({ courseId, warningId, studentId }) {
  const gradebook = useGradebook(courseId);
  const warnings = useWarnings(courseId);
  // The notice as it was when the form opened has the values that Undo restores.
  const [warning] = useState(() => warnings.find(({ id, isEditable }) => id === warningId && isEditable));
  const student = gradebook?.students.find(({ id }) => id === (warning?.studentId ?? studentId));
  if (!student) return <MissingRecord />;
  return <WarningForm openedGradebook={gradebook} student={student} warning={warning} />;
}
