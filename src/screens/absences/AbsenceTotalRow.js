import { View } from "react-native";

import { Avatar, Icon, IconButton, Text } from "../../components";
import { formatFullName } from "../../domain/names";
import { useTranslation } from "../../i18n";
import { createThemedStyles, spacing } from "../../theme";
import { StudentRow } from "../students/StudentRow";
import { StudentAbsences } from "./StudentAbsences";

/** A student's totals. The row selects the student for the roll call, and its chevron shows the entries. */
export function AbsenceTotalRow({
  course,
  student,
  summary,
  isChecked,
  isExpanded,
  onToggleChecked,
  onToggleExpanded,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSelectable = !course.isFlagged && !student.isFlagged;
  const hasDetails = summary.entries.length > 0 || summary.externalTotal !== undefined;
  const checkboxProps = { role: "checkbox", "aria-checked": isChecked, hasChevron: false, onPress: onToggleChecked };

  const leading = (
    <>
      <Icon
        name={isChecked ? "checkmark-circle" : "ellipse-outline"}
        size={24}
        color={isChecked ? "primary" : "borderStrong"}
        style={!isSelectable && styles.invisible}
      />
      <Avatar student={student} />
    </>
  );
  const totals = (
    <Text variant="metadata" color="textSecondary">
      {t("absences.absentHours", { hours: summary.hours })}
      {summary.hours > 0 && " · "}
      {summary.hours > 0 && (
        <Text variant="metadata" color={summary.unexcusedHours > 0 ? "failing" : "textSecondary"}>
          {t("absences.unexcusedHours", { hours: summary.unexcusedHours })}
        </Text>
      )}
    </Text>
  );

  return (
    <View style={isChecked && styles.checked}>
      <View style={styles.row}>
        <StudentRow
          student={student}
          subtitle={totals}
          leading={leading}
          style={styles.student}
          {...(isSelectable && checkboxProps)}
        />
        {hasDetails && (
          <IconButton
            icon={isExpanded ? "chevron-up" : "chevron-down"}
            size={20}
            color="textSecondary"
            label={t("absences.entriesOf", { name: formatFullName(student) })}
            aria-expanded={isExpanded}
            onPress={onToggleExpanded}
          />
        )}
      </View>
      {hasDetails && isExpanded && (
        <View style={styles.details}>
          <StudentAbsences course={course} student={student} summary={summary} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  checked: { backgroundColor: colors.primaryTint },
  row: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xs },
  student: { flex: 1, paddingRight: 0 },
  invisible: { opacity: 0 },
  details: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
