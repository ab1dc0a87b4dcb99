import { Avatar, EmptyState, ScrollContent } from "../../components";
import { groupByKey, indexById } from "../../domain/collections";
import { formatFullName } from "../../domain/names";
import { useAbsences } from "../../hooks/useAbsences";
import { useTranslation } from "../../i18n";
import { SectionedList } from "../courses/SectionedList";
import { AbsenceRow } from "./AbsenceRow";

/** Without onSelectStudents, the students are beside this list and its empty state has no button. */
export function AbsencesByDate({ course, students, onSelectStudents }) {
  const { t, formatDate } = useTranslation();
  const studentsById = indexById(students);
  const absences = useAbsences(course.id).filter((absence) => absence.studentId in studentsById);

  if (absences.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="calendar-outline"
          title={t("absences.empty.title")}
          message={t("absences.empty.message")}
          actionLabel={onSelectStudents && t("absences.empty.action")}
          onAction={onSelectStudents}
        />
      </ScrollContent>
    );
  }

  function renderRow(absence) {
    const student = studentsById[absence.studentId];
    return (
      <AbsenceRow
        title={formatFullName(student)}
        leading={<Avatar student={student} />}
        absence={absence}
        course={course}
        student={student}
      />
    );
  }

  const absencesByDate = Object.entries(groupByKey(absences, (absence) => absence.date));
  const sections = absencesByDate.map(([date, items]) => ({
    title: formatDate(date, "weekday"),
    items: students.flatMap((student) => items.filter((absence) => absence.studentId === student.id)),
    renderRow,
  }));
  return <SectionedList sections={sections} />;
}
