import { memo } from "react";
import { View } from "react-native";

import { Avatar, Touchable } from "../../../components";
import { formatAverage } from "../../../domain/grades";
import { summarizeGrades } from "../../../domain/gradeSummary";
import { formatFullName } from "../../../domain/names";
import { usePartialGrades } from "../../../hooks/usePartialGrades";
import { useTranslation } from "../../../i18n";
import { createThemedStyles, spacing } from "../../../theme";
import { openStudent } from "../../courses/navigation";
import { SummaryCell } from "../SummaryCell";
import { TableText } from "../TableText";

const AVATAR_SIZE = 32;
const FIGURE_SPACE = "\u2007";

function StudentCell({ courseId, student, metrics }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fullName = formatFullName(student);
  return (
    <Touchable
      aria-label={student.isFlagged ? `${fullName}, ${t("students.leftCourse")}` : fullName}
      onPress={() => openStudent(courseId, student.id)}
      style={[styles.student, metrics.hasAvatars && styles.studentWithAvatar, metrics.sizeStyles.name]}
    >
      {metrics.hasAvatars && (
        <View style={styles.avatar}>
          <Avatar student={student} size={AVATAR_SIZE} />
        </View>
      )}
      <TableText variant="rowTitle" style={styles.lastName}>
        {student.lastName}
      </TableText>
      <TableText variant="metadata" color={student.isFlagged ? "failing" : "textSecondary"}>
        {student.isFlagged ? t("students.leftCourse") : student.firstName}
      </TableText>
    </Touchable>
  );
}

function AverageCell({ courseId, gradeScale, student, columns, metrics }) {
  const { locale } = useTranslation();
  const cells = usePartialGrades(courseId, (grades) => grades[student.id]);
  const summary = summarizeGrades(columns, cells, gradeScale);
  // Points have one or two digits. Padding aligns the decimal separators of all rows.
  const padding = gradeScale === "points0to15" ? FIGURE_SPACE : "";

  return (
    <SummaryCell student={student} summary={summary} style={metrics.sizeStyles.average}>
      <TableText variant="rowTitle" color={summary.isFailing ? "failing" : "text"} isTabular>
        {formatAverage(summary.average, locale).padStart(5, padding)}
      </TableText>
      <TableText variant="label" weight="medium" color="textSecondary" isTabular>
        {summary.suggestion?.padStart(2, padding)}
      </TableText>
    </SummaryCell>
  );
}

/** The pinned parts of a student's row: name and average. The grade columns scroll between them. */
export const GridRow = memo(function GridRow(cellProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, cellProps.metrics.sizeStyles.row]}>
      <StudentCell {...cellProps} />
      <AverageCell {...cellProps} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", justifyContent: "space-between", borderBottomWidth: 1, borderColor: colors.border },
  student: { justifyContent: "center", paddingLeft: spacing.lg },
  studentWithAvatar: { paddingLeft: spacing.lg + AVATAR_SIZE + spacing.sm },
  avatar: { position: "absolute", top: 0, bottom: 0, left: spacing.lg, justifyContent: "center" },
  lastName: { fontSize: 14, lineHeight: 18 },
}));
