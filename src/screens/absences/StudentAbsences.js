import { StyleSheet } from "react-native";

import { ListRow, RowGroup, Text } from "../../components";
import { isInScope } from "../../domain/scope";
import { useTranslation } from "../../i18n";
import { AddRow } from "../courses/AddRow";
import { openNewAbsence } from "../courses/navigation";
import { AbsenceRow } from "./AbsenceRow";

/** hours and unexcusedHours are negative after the office has lowered a total. */
function ExternalTotalRow({ hours, unexcusedHours }) {
  const { t } = useTranslation();
  const isCorrection = hours < 0 || unexcusedHours < 0;
  const formatHours = (hourCount) => String(hourCount).replace("-", "\u2212");
  return (
    <ListRow
      title={t(isCorrection ? "absences.externalCorrection" : "absences.external")}
      subtitle={t("absences.unexcusedHours", { hours: formatHours(unexcusedHours) })}
      trailing={
        <Text variant="rowTitle" isTabular style={styles.hours}>
          {t("absences.hours", { hours: formatHours(hours) })}
        </Text>
      }
    />
  );
}

/** A student's entries, and the hours that the school system counts beyond them. */
export function StudentAbsences({ course, student, summary: { entries, externalTotal } }) {
  const { t, formatDate } = useTranslation();
  const isEditable = isInScope(course, student);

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
      {externalTotal && <ExternalTotalRow {...externalTotal} />}
      {isEditable && <AddRow label={t("absences.add")} onPress={() => openNewAbsence(course.id, [student.id])} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  // The width of an entry's chevron and its gap, so that all hours are in one column.
  hours: { marginRight: 30 },
});
