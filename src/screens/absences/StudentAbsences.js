import { ListRow, RowGroup, Text } from "../../components";
import { useTranslation } from "../../i18n";
import { AddRow } from "../courses/AddRow";
import { openNewAbsence } from "../courses/navigation";
import { AbsenceRow } from "./AbsenceRow";

/** A student's entries, and the hours that the school system counts beyond them. */
export function StudentAbsences({ course, student, summary: { entries, externalTotal } }) {
  const { t, formatDate } = useTranslation();
  const isEditable = !course.isFlagged && !student.isFlagged;

  return (
    <RowGroup>
      {entries.map((absence) => (
        <AbsenceRow
          key={absence.id}
          title={formatDate(absence.date, "weekday")}
          absence={absence}
          course={course}
          student={student}
        />
      ))}
      {externalTotal && (
        <ListRow
          title={t("absences.external")}
          subtitle={t("absences.unexcusedHours", { hours: externalTotal.unexcusedHours })}
          trailing={<Text variant="rowTitle">{t("absences.hours", { hours: externalTotal.hours })}</Text>}
        />
      )}
      {isEditable && <AddRow label={t("absences.add")} onPress={() => openNewAbsence(course.id, [student.id])} />}
    </RowGroup>
  );
}
