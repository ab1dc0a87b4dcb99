import { useMemo } from "react";

import { calculateAbsenceTotal } from "../domain/absences";
import { useAbsences } from "./useAbsences";
import { useCourseStudents } from "./useCourseStudents";
import { useExternalAbsenceTotals } from "./useExternalAbsenceTotals";

/** Maps the ID of each student of the course to { entries, externalTotal, hours, unexcusedHours }. */
export function useAbsenceSummaries(courseId) {
  const students = useCourseStudents(courseId);
  const absences = useAbsences(courseId);
  const externalTotals = useExternalAbsenceTotals(courseId);

  return useMemo(() => {
    const summaries = students.map(({ id }) => {
      const entries = absences.filter((absence) => absence.studentId === id);
      const externalTotal = externalTotals[id];
      return [id, { entries, externalTotal, ...calculateAbsenceTotal(entries, externalTotal) }];
    });
    return Object.fromEntries(summaries);
  }, [students, absences, externalTotals]);
}
