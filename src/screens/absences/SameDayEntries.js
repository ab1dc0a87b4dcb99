import { useState } from "react";

import { Banner } from "../../components";
import { formatFullName } from "../../domain/names";
import { useStudentAbsences } from "../../hooks/useStudentAbsences";
import { useTranslation } from "../../i18n";

/** The student's other entries on `date`, so that no hour is entered twice. */
export function SameDayEntries({ termId, student, date, editedAbsenceId }) {
  const { t } = useTranslation();
  const { absences, colleagueAbsences } = useStudentAbsences(termId, student.id);
  // During a save, `absences` already includes the form's own entry.
  const [initialAbsences] = useState(absences);
  const entryTexts = [
    ...initialAbsences
      .filter((absence) => absence.date === date && absence.id !== editedAbsenceId)
      .map(({ hours, courseName }) => t("absences.sameDay.ownEntry", { hours, courseName })),
    ...colleagueAbsences
      .filter((absence) => absence.date === date)
      .map(({ hours }) => t("absences.sameDay.colleagueEntry", { hours })),
  ];
  if (entryTexts.length === 0) return null;
  return (
    <Banner
      message={t("absences.sameDay.message", { name: formatFullName(student), entries: entryTexts.join(", ") })}
    />
  );
}
