import { useIsFocused } from "expo-router";
import { useState } from "react";

import { playLightHaptic, useSnackbar } from "../../components";
import { indexById } from "../../domain/collections";
import { useAbsences } from "../../hooks/useAbsences";
import { useCourseStudents } from "../../hooks/useCourseStudents";
import { openNewAbsence } from "../courses/navigation";

function listStudentIdsWithNewEntry(previousAbsences, absences) {
  const previousAbsencesById = indexById(previousAbsences);
  return absences.filter(({ id }) => !(id in previousAbsencesById)).map(({ studentId }) => studentId);
}

/** The students selected in a roll call. A student stays selected until a new entry for that student is stored. */
export function useAbsentSelection(courseId) {
  const { hideSnackbar } = useSnackbar();
  const isFocused = useIsFocused();
  const students = useCourseStudents(courseId);
  const absences = useAbsences(courseId);
  const [previousAbsences, setPreviousAbsences] = useState(absences);
  const [selectedIds, setSelectedIds] = useState([]);
  // A sync can remove a selected student from the course.
  const absentIds = students.filter(({ id, isFlagged }) => !isFlagged && selectedIds.includes(id)).map(({ id }) => id);

  // While the form covers this route, `absences` includes entries whose transaction can still fail.
  if (isFocused && absences !== previousAbsences) {
    const recordedIds = listStudentIdsWithNewEntry(previousAbsences, absences);
    setPreviousAbsences(absences);
    setSelectedIds(selectedIds.filter((id) => !recordedIds.includes(id)));
  }

  function toggleStudent(studentId) {
    // The snackbar would cover the button that opens the form.
    hideSnackbar();
    playLightHaptic();
    setSelectedIds((ids) => (ids.includes(studentId) ? ids.filter((id) => id !== studentId) : [...ids, studentId]));
  }

  return {
    absentIds,
    toggleStudent,
    clearSelection: () => setSelectedIds([]),
    openAbsenceForm: () => openNewAbsence(courseId, absentIds),
  };
}
