import { useState } from "react";

import { playLightHaptic, useSnackbar } from "../../components";
import { useAbsences } from "../../hooks/useAbsences";
import { openNewAbsence } from "../courses/navigation";

/** The students selected in a roll call. The selection survives a cancelled form, and ends when entries are added. */
export function useAbsentSelection(courseId) {
  const { hideSnackbar } = useSnackbar();
  const absenceCount = useAbsences(courseId).length;
  const [previousAbsenceCount, setPreviousAbsenceCount] = useState(absenceCount);
  const [absentIds, setAbsentIds] = useState([]);
  const clearSelection = () => setAbsentIds([]);

  if (absenceCount !== previousAbsenceCount) {
    setPreviousAbsenceCount(absenceCount);
    if (absenceCount > previousAbsenceCount) clearSelection();
  }

  function toggleStudent(studentId) {
    // The snackbar would cover the button that opens the form.
    hideSnackbar();
    playLightHaptic();
    setAbsentIds((ids) => (ids.includes(studentId) ? ids.filter((id) => id !== studentId) : [...ids, studentId]));
  }

  return { absentIds, toggleStudent, clearSelection, openAbsenceForm: () => openNewAbsence(courseId, absentIds) };
}
