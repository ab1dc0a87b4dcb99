import { StyleSheet, View } from "react-native";

import { Badge, Card, Text } from "../../components";
import { GradeLineChart } from "../../components/charts/GradeLineChart";
import { formatGrade, getGradeHundredths, isFailingGrade, isSpecialCode } from "../../domain/grades";
import { useTranslation } from "../../i18n";
import { spacing } from "../../theme";
import { BadgeRow } from "../courses/BadgeRow";

export function StudentGrades({ gradebook, studentId, chartHeight }) {
  const { t } = useTranslation();
  const { course, columns, partialGrades, reportGrades } = gradebook;
  const { gradeScale } = course;
  const reportGrade = reportGrades[studentId]?.value ?? null;
  const grades = columns
    .filter((column) => !column.isFlagged)
    .map((column) => ({ column, value: partialGrades[studentId]?.[column.id]?.value ?? null }));
  const points = grades.map(({ column, value }) => ({
    label: column.title,
    hundredths: getGradeHundredths(value, gradeScale),
    valueText: formatGrade(value),
  }));

  return (
    <Card>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="rowTitle" style={styles.title}>
          {course.name}
        </Text>
        {reportGrade !== null && (
          <Badge
            tone={isFailingGrade(reportGrade, gradeScale) ? "error" : "primary"}
            label={`${t("grades.report.title")}: ${formatGrade(reportGrade)}`}
          />
        )}
      </View>
      <GradeLineChart
        title={t("students.gradesOverTime")}
        points={points}
        gradeScale={gradeScale}
        height={chartHeight}
      />
      <BadgeRow>
        {grades
          .filter(({ value }) => isSpecialCode(value, gradeScale))
          .map(({ column, value }) => (
            <Badge key={column.id} label={`${column.title}: ${value}`} />
          ))}
      </BadgeRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
