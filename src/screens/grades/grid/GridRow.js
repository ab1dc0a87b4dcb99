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

/** The pinned parts of a student's row: name, average and background. The columns scroll above its middle. */
export const GridRow = memo(function GridRow({ courseId, gradeScale, student, columns, cells, isSelected, metrics }) {
  const { t, locale } = useTranslation();
  const styles = useStyles();
  const summary = summarizeGrades(columns, cells, gradeScale);
  const fullName = formatFullName(student);

  return (
    <View style={[styles.row, isSelected && styles.selected, { height: metrics.rowHeight }]}>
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
      <SummaryCell
        student={student}
        summary={summary}
        style={[styles.average, isSelected && styles.selected, { width: metrics.averageWidth }]}
      >
        <View style={styles.values}>
          <TableText variant="rowTitle" color={summary.isFailing ? "failing" : "text"} isTabular>
            {formatAverage(summary.average, locale)}
          </TableText>
          <TableText variant="label" color="primary" isTabular>
            {summary.suggestion}
          </TableText>
        </View>
      </SummaryCell>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", justifyContent: "space-between", borderBottomWidth: 1, borderColor: colors.border },
  student: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingLeft: spacing.lg },
  names: { flex: 1 },
  lastName: { fontSize: 14, lineHeight: 18 },
  average: { borderLeftWidth: 1, borderColor: colors.border, backgroundColor: colors.page },
  selected: { backgroundColor: colors.primaryTint },
  values: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
}));
