import { useState } from "react";

import { Screen, ScrollContent, SectionTitle, StackHeader, StatTile, StatTileRow } from "../../components";
import { formatAverage } from "../../domain/grades";
import { summarizeStudent } from "../../domain/gradeSummary";
import { formatFullName } from "../../domain/names";
import { useAbsenceSummaries } from "../../hooks/useAbsenceSummaries";
import { useGradebook } from "../../hooks/useGradebook";
import { useTranslation } from "../../i18n";
import { StudentAbsences } from "../absences/StudentAbsences";
import { MissingRecord } from "../courses/MissingRecord";
import { StudentWarnings } from "../warnings/StudentWarnings";
import { StudentContacts } from "./StudentContacts";
import { StudentGrades } from "./StudentGrades";
import { StudentProfile } from "./StudentProfile";

// The scroll offset at which the name below the photo has left the screen.
const NAME_HIDDEN_OFFSET = 120;

export function StudentScreen({ courseId, studentId }) {
  const { t, locale } = useTranslation();
  const gradebook = useGradebook(courseId);
  const absenceSummary = useAbsenceSummaries(courseId)[studentId];
  const [isNameHidden, setIsNameHidden] = useState(false);
  const student = gradebook?.students.find(({ id }) => id === studentId);
  if (!student) return <MissingRecord />;

  const { course } = gradebook;
  const hasSubject = course.subject !== null;
  const { average, isFailing } = summarizeStudent(gradebook, studentId);

  return (
    <Screen>
      <StackHeader title={isNameHidden && formatFullName(student)} />
      <ScrollContent
        scrollEventThrottle={16}
        onScroll={(event) => setIsNameHidden(event.nativeEvent.contentOffset.y > NAME_HIDDEN_OFFSET)}
      >
        <StudentProfile student={student} />
        <StatTileRow>
          {hasSubject && (
            <StatTile
              label={t("grades.average")}
              value={formatAverage(average, locale) || "–"}
              valueColor={isFailing ? "failing" : "text"}
            />
          )}
          <StatTile label={t("absences.absent")} value={t("absences.hours", { hours: absenceSummary.hours })} />
          <StatTile
            label={t("absences.unexcusedShort")}
            value={t("absences.hours", { hours: absenceSummary.unexcusedHours })}
          />
        </StatTileRow>
        {hasSubject && <StudentGrades gradebook={gradebook} studentId={studentId} />}
        {!student.isFlagged && !course.isFlagged && <StudentContacts student={student} />}
        <SectionTitle>{t("courses.segments.absences")}</SectionTitle>
        <StudentAbsences course={course} student={student} summary={absenceSummary} />
        {hasSubject && <StudentWarnings course={course} student={student} />}
      </ScrollContent>
    </Screen>
  );
}
