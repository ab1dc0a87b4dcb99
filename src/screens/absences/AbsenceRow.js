import { ListRow, Text } from "../../components";
import { isInScope } from "../../domain/scope";
import { useTranslation } from "../../i18n";
import { BadgeRow } from "../courses/BadgeRow";
import { openAbsence } from "../courses/navigation";
import { StatusBadge } from "../courses/StatusBadge";

/** One entry, as listed in `course`. A class teacher's course also lists the entries of other courses. */
export function AbsenceRow({ absence, course, student, showsNote = true, ...rowProps }) {
  const { t } = useTranslation();
  const otherCourseName = absence.courseId !== course.id && absence.courseName;

  return (
    <ListRow
      trailing={
        <Text variant="rowTitle" isTabular>
          {t("absences.hours", { hours: absence.hours })}
        </Text>
      }
      onPress={isInScope(course, student) ? () => openAbsence(course.id, absence.id) : undefined}
      {...rowProps}
    >
      <Text variant="metadata" color="textSubtle">
        <Text variant="metadata" weight="medium" color={absence.excused ? "success" : "failing"}>
          {t(absence.excused ? "absences.excused" : "absences.unexcused")}
        </Text>
        {otherCourseName && ` · ${otherCourseName}`}
      </Text>
      {showsNote && absence.note !== "" && (
        <Text variant="metadata" color="textSecondary">
          {absence.note}
        </Text>
      )}
      <BadgeRow>
        {absence.dirty && <StatusBadge status="pending" />}
        {!absence.isTransferable && <StatusBadge status="notTransferable" />}
      </BadgeRow>
    </ListRow>
  );
}
