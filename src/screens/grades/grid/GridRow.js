import { memo } from "react";
import { View } from "react-native";

import { Avatar, Touchable } from "../../../components";
import { formatAverage } from "../../../domain/grades";
import { summarizeGrades } from "../../../domain/gradeSummary";
import { formatFullName } from "../../../domain/names";
import { useTranslation } from "../../../i18n";
import { createThemedStyles, spacing } from "../../../theme";
import { openStudent } from "../../courses/navigation";
import { SummaryCell } from "../SummaryCell";
import { TableText } from "../TableText";

const FIGURE_SPACE = "\u2007";

const StudentCell = memo(function StudentCell({ courseId, student, metrics }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fullName = formatFullName(student);
  return (
    <Touchable
      aria-label={student.isFlagged ? `${fullName}, ${t("students.leftCourse")}` : fullName}
      onPress={() => openStudent(courseId, student.id)}
      style={[styles.student, { width: metrics.nameWidth }]}
    >
      {metrics.hasAvatars && <Avatar student={student} size={32} />}
      <View style={styles.names}>
        <TableText variant="rowTitle" style={styles.lastName}>
          {student.lastName}
        </TableText>
        <TableText variant="metadata" color={student.isFlagged ? "failing" : "textSecondary"}>
          {student.isFlagged ? t("students.leftCourse") : student.firstName}
        </TableText>
      </View>
    </Touchable>
  );
});

/** The pinned parts of a student's row: name and average. GridRowCells scrolls between them. */
export const GridRow = memo(function GridRow({ top, courseId, gradeScale, student, columns, cells, metrics }) {
  const { locale } = useTranslation();
  const styles = useStyles();
  const summary = summarizeGrades(columns, cells, gradeScale);
  // Points have one or two digits. Padding aligns the decimal separators of all rows.
  const padding = gradeScale === "points0to15" ? FIGURE_SPACE : "";

  return (
    <View style={[styles.row, { top, height: metrics.rowHeight }]}>
      <StudentCell courseId={courseId} student={student} metrics={metrics} />
      <SummaryCell student={student} summary={summary} style={{ width: metrics.averageWidth }}>
        <View style={styles.values}>
          <TableText variant="rowTitle" color={summary.isFailing ? "failing" : "text"} isTabular>
            {formatAverage(summary.average, locale).padStart(5, padding)}
          </TableText>
          <TableText variant="label" weight="medium" color="textSecondary" isTabular>
            {summary.suggestion?.padStart(2, padding)}
          </TableText>
        </View>
      </SummaryCell>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    position: "absolute",
    left: 0,
    right: 0,
    flexDirection: "row",
    justifyContent: "space-between",
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  student: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingLeft: spacing.lg },
  names: { flex: 1 },
  lastName: { fontSize: 14, lineHeight: 18 },
  values: { flexDirection: "row", alignItems: "baseline", gap: 6 },
}));
