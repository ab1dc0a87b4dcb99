import { useState } from "react";

import { playLightHaptic } from "../../../components";
import { getTodayDate } from "../../../domain/dates";
import { useAbsences } from "../../../hooks/useAbsences";
import { openNewAbsence } from "../../courses/navigation";

export function useRollCall(courseId) {
  const absences = useAbsences(courseId);
  const [marks, setMarks] = useState({ studentIds: [], absenceCount: 0 });
  // The marks outlive a cancelled absence form, and end when the form has added its entries.
  const absentIds = marks.absenceCount === absences.length ? marks.studentIds : [];

  const todayDate = getTodayDate();
  const recordedHoursById = new Map();
  for (const { studentId, date, hours } of absences) {
    if (date === todayDate) recordedHoursById.set(studentId, (recordedHoursById.get(studentId) ?? 0) + hours);
  }

  function toggleStudent(studentId) {
    playLightHaptic();
    const studentIds = absentIds.includes(studentId)
      ? absentIds.filter((id) => id !== studentId)
      : [...absentIds, studentId];
    setMarks({ studentIds, absenceCount: absences.length });
  }

  return { absentIds, recordedHoursById, toggleStudent, openAbsenceForm: () => openNewAbsence(courseId, absentIds) };
}
