import { getTodayDate } from "../../../domain/dates";
import { useAbsences } from "../../../hooks/useAbsences";
import { useAbsentSelection } from "../../absences/useAbsentSelection";

/** The selection of absent students, and the hours that each student already has today. */
export function useRollCall(courseId) {
  const absences = useAbsences(courseId);
  const selection = useAbsentSelection(courseId);

  const todayDate = getTodayDate();
  const recordedHoursById = new Map();
  for (const { studentId, date, hours } of absences) {
    if (date === todayDate) recordedHoursById.set(studentId, (recordedHoursById.get(studentId) ?? 0) + hours);
  }

  return { ...selection, recordedHoursById };
}
