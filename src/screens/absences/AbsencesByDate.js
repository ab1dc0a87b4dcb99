import { Avatar, EmptyState, ScrollContent } from "../../components";
import { groupByKey, indexById } from "../../domain/collections";
import { formatFullName } from "../../domain/names";
import { useAbsences } from "../../hooks/useAbsences";
import { useTranslation } from "../../i18n";
import { SectionedList } from "../courses/SectionedList";
import { AbsenceRow } from "./AbsenceRow";

/**
 * isPane is true beside the roll call. The list then omits the notes, which can hold health data that others in the
 * classroom would see. onSelectStudents adds a button to the empty state.
 */
export function AbsencesByDate({ course, students, isPane = false, onSelectStudents }) {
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
        showsNote={!isPane}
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
