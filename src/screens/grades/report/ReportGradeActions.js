import { StyleSheet, View } from "react-native";

import { Button, Icon, Text, useSnackbar } from "../../../components";
import { listApplicableSuggestions } from "../../../domain/gradeSummary";
import { useEditActions } from "../../../hooks/useEditActions";
import { useTranslation } from "../../../i18n";
import { MIN_TOUCH_SIZE, spacing } from "../../../theme";

export function ReportGradeActions({ gradebook, missingCount, isFiltered, onToggleFilter, onApplySuggestions }) {
  const { t } = useTranslation();
  const { showSnackbar, showError } = useSnackbar();
  const { setReportGrades } = useEditActions();
  const courseId = gradebook.course.id;
  const suggestions = listApplicableSuggestions(gradebook);

  async function applySuggestions() {
    const blanks = suggestions.map(({ studentId }) => ({ studentId, value: null }));
    onApplySuggestions();
    await setReportGrades(courseId, suggestions);
    const remainingCount = missingCount - suggestions.length;
    const sentences = [
      t("grades.report.suggestionsApplied", { count: suggestions.length }),
      remainingCount > 0 && t("grades.report.remaining", { count: remainingCount }),
    ];
    showSnackbar({ message: sentences.filter(Boolean).join("\n"), onUndo: () => setReportGrades(courseId, blanks) });
  }

  if (missingCount === 0 && !isFiltered) {
    return (
      <View style={styles.completion}>
        <Icon name="checkmark-circle" color="success" />
        <Text variant="rowTitle" color="success" style={styles.completionText}>
          {t("grades.report.complete")}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.actions}>
      <Button
        role="checkbox"
        aria-checked={isFiltered}
        label={t("grades.report.missing", { missingCount })}
        icon={isFiltered ? "close" : "filter"}
        variant={isFiltered ? "tonal" : "secondary"}
        isCompact
        onPress={onToggleFilter}
        style={styles.button}
      />
      {suggestions.length > 0 && (
        <Button
          label={t("grades.report.useSuggestions")}
          icon="checkmark-done"
          isCompact
          onPress={() => applySuggestions().catch(showError)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: spacing.sm },
  // As high as the buttons, so that the rows do not move with the last grade.
  completion: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  completionText: { flex: 1 },
  button: { maxWidth: "100%" },
});
