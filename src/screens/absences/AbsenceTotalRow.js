import { View } from "react-native";

import { Avatar, Icon, IconButton, Text } from "../../components";
import { formatFullName } from "../../domain/names";
import { isInScope } from "../../domain/scope";
import { useTranslation } from "../../i18n";
import { createThemedStyles, spacing } from "../../theme";
import { StudentRow } from "../students/StudentRow";
import { StudentAbsences } from "./StudentAbsences";

function Totals({ hours, unexcusedHours }) {
  const { t } = useTranslation();
  if (hours === 0) {
    return (
      <Text variant="metadata" color="textSecondary">
        {t("absences.noHours")}
      </Text>
    );
  }
  return (
    <Text variant="metadata" color="textSecondary">
      {`${t("absences.absentHours", { hours })} · `}
      <Text variant="metadata" color={unexcusedHours > 0 ? "failing" : "textSecondary"}>
        {unexcusedHours > 0 ? t("absences.unexcusedHours", { hours: unexcusedHours }) : t("absences.allExcused")}
      </Text>
    </Text>
  );
}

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
  const isSelectable = isInScope(course, student);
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

  return (
    <View style={isChecked && styles.checked}>
      <View style={styles.row}>
        <StudentRow
          student={student}
          subtitle={isSelectable && <Totals hours={summary.hours} unexcusedHours={summary.unexcusedHours} />}
          leading={leading}
          style={[styles.student, hasDetails && styles.besideButton]}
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
  student: { flex: 1 },
  besideButton: { paddingRight: 0 },
  invisible: { opacity: 0 },
  details: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
