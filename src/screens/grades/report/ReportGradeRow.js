import { memo } from "react";
import { View } from "react-native";

import { Avatar, Touchable } from "../../../components";
import { formatAverage } from "../../../domain/grades";
import { summarizeGrades } from "../../../domain/gradeSummary";
import { formatFullName } from "../../../domain/names";
import { useTranslation } from "../../../i18n";
import { createThemedStyles, spacing } from "../../../theme";
import { openStudent } from "../../courses/navigation";
import { GradeCell } from "../GradeCell";
import { SummaryCell } from "../SummaryCell";
import { TableText } from "../TableText";

/** `cellProps` are the props of the student's GradeCell. absenceHours is null if the absences are not on the device. */
export const ReportGradeRow = memo(function ReportGradeRow({
  courseId,
  partialColumns,
  partialCells,
  absenceHours,
  metrics,
  ...cellProps
}) {
  const { t, locale } = useTranslation();
  const styles = useStyles();
  const { student, gradeScale, isSelected } = cellProps;
  const summary = summarizeGrades(partialColumns, partialCells, gradeScale);
  const average = summary.average === null ? null : formatAverage(summary.average, locale);
  const facts = [
    average !== null && t("grades.report.average", { average }),
    absenceHours !== null && t("grades.report.absenceHours", { hours: absenceHours }),
  ];
  const subtitle = student.isFlagged ? t("students.leftCourse") : facts.filter(Boolean).join(" · ");

  const renderFact = (value) => (
    <TableText color="textSecondary" align="center" isTabular style={{ width: metrics.suggestionWidth }}>
      {value ?? "–"}
    </TableText>
  );

  return (
    <View style={[styles.row, isSelected && styles.selectedRow, { height: metrics.rowHeight }]}>
      <Touchable
        aria-label={[formatFullName(student), subtitle].filter(Boolean).join(", ")}
        onPress={() => openStudent(courseId, student.id)}
        style={styles.student}
      >
        {metrics.hasAvatars && <Avatar student={student} />}
        <View style={styles.texts}>
          <TableText variant="rowTitle">{formatFullName(student)}</TableText>
          {(student.isFlagged || !metrics.hasFactColumns) && (
            <TableText variant="metadata" color={student.isFlagged ? "failing" : "textSecondary"} numberOfLines={2}>
              {subtitle}
            </TableText>
          )}
        </View>
        {metrics.hasFactColumns && (
          <View style={styles.facts}>
            {renderFact(absenceHours)}
            {renderFact(student.isFlagged ? null : average)}
          </View>
        )}
      </Touchable>
      <SummaryCell student={student} summary={summary} style={{ width: metrics.suggestionWidth }}>
        <TableText color={summary.isFailing ? "failing" : "textSecondary"} isTabular>
          {summary.suggestion}
        </TableText>
      </SummaryCell>
      <GradeCell isBoxed style={{ width: metrics.gradeWidth }} {...cellProps} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  selectedRow: { backgroundColor: colors.primaryTint },
  student: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
  facts: { flexDirection: "row" },
}));
