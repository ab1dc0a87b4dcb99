import { useView } from "./useView";

/** colleagueAbsences are entries in colleagues' courses, with only date and hours. */
export function useStudentAbsences(termId, studentId) {
  const isOfStudent = (absence) => absence.studentId === studentId;
  const absences = useView((view) =>
    view.absences.filter((absence) => absence.termId === termId && isOfStudent(absence)),
  );
  const colleagueAbsences = useView(
    (view) => view.serverState.roster.termsById[termId]?.colleagueAbsences.filter(isOfStudent) ?? [],
  );
  return { absences, colleagueAbsences };
}
