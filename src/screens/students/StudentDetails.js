import { StyleSheet, View } from "react-native";

import { Banner, SectionTitle, StatTile, StatTileRow } from "../../components";
import { formatAverage } from "../../domain/grades";
import { summarizeStudent } from "../../domain/gradeSummary";
import { isInScope } from "../../domain/scope";
import { useAbsenceSummaries } from "../../hooks/useAbsenceSummaries";
import { useTranslation } from "../../i18n";
import { spacing } from "../../theme";
import { StudentAbsences } from "../absences/StudentAbsences";
import { openSyncTab } from "../courses/navigation";
import { StudentWarnings } from "../warnings/StudentWarnings";
import { StudentContacts } from "./StudentContacts";
import { StudentGrades } from "./StudentGrades";
import { StudentProfile } from "./StudentProfile";

const TWO_COLUMN_CHART_HEIGHT = 280;

function CurrentDetails({ gradebook, student, hasTwoColumns }) {
  const { t, locale } = useTranslation();
  const { course } = gradebook;
  const absenceSummary = useAbsenceSummaries(course.id)[student.id];
  const hasSubject = course.subject !== null;
  const { average, isFailing } = summarizeStudent(gradebook, student.id);
  const sectionStyle = [styles.section, hasTwoColumns && styles.column];

  return (
    <View style={hasTwoColumns ? styles.columns : styles.section}>
      <View style={sectionStyle}>
        <StudentProfile student={student} />
        <StatTileRow>
          {hasSubject && (
            <StatTile
              label={t("grades.average")}
              value={formatAverage(average, locale) || "–"}
              valueColor={isFailing ? "failing" : "text"}
            />
          )}
          <StatTile
            label={t("students.tiles.absent")}
            value={t("students.tiles.hours", { hours: absenceSummary.hours })}
          />
          <StatTile
            label={t("students.tiles.unexcused")}
            value={t("students.tiles.hours", { hours: absenceSummary.unexcusedHours })}
          />
        </StatTileRow>
        {hasSubject && (
          <StudentGrades
            gradebook={gradebook}
            studentId={student.id}
            chartHeight={hasTwoColumns ? TWO_COLUMN_CHART_HEIGHT : undefined}
          />
        )}
      </View>
      <View style={sectionStyle}>
        <StudentContacts student={student} />
        <SectionTitle>{t("courses.segments.absences")}</SectionTitle>
        <StudentAbsences course={course} student={student} summary={absenceSummary} />
        {hasSubject && <StudentWarnings course={course} student={student} />}
      </View>
    </View>
  );
}

/** A sync has removed the student's records, so totals of zero would be wrong. */
function OutOfScopeDetails({ student }) {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <StudentProfile student={student} />
      <Banner
        tone="neutral"
        message={t("students.outOfScope")}
        actionLabel={t("courses.review")}
        onAction={openSyncTab}
      />
    </View>
  );
}

/** Everything about a student in one course, as the content of a scroll view. */
export function StudentDetails({ gradebook, student, hasTwoColumns = false }) {
  if (!isInScope(gradebook.course, student)) return <OutOfScopeDetails student={student} />;
  return <CurrentDetails gradebook={gradebook} student={student} hasTwoColumns={hasTwoColumns} />;
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  columns: { flexDirection: "row", gap: spacing.xl },
  column: { flex: 1 },
});
