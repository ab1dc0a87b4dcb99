import { StyleSheet, View } from "react-native";

import { Button, useSnackbar } from "../../../components";
import { listApplicableSuggestions } from "../../../domain/gradeSummary";
import { useEditActions } from "../../../hooks/useEditActions";
import { useTranslation } from "../../../i18n";
import { spacing } from "../../../theme";

export function ReportGradeActions({ gradebook, missingCount, isFiltered, onToggleFilter, onApplySuggestions }) {
  const { t } = useTranslation();
  const { showSnackbar, showError } = useSnackbar();
  const { setReportGrades } = useEditActions();
  const courseId = gradebook.course.id;

  async function applySuggestions() {
    const suggestions = listApplicableSuggestions(gradebook);
    const blanks = suggestions.map(({ studentId }) => ({ studentId, value: null }));
    onApplySuggestions();
    if (suggestions.length === 0) {
      showSnackbar({ message: t("grades.report.noClearSuggestion") });
      return;
    }
    await setReportGrades(courseId, suggestions);
    const remainingCount = missingCount - suggestions.length;
    const sentences = [
      t("grades.report.suggestionsApplied", { count: suggestions.length }),
      remainingCount > 0 && t("grades.report.remaining", { count: remainingCount }),
    ];
    showSnackbar({ message: sentences.filter(Boolean).join(" "), onUndo: () => setReportGrades(courseId, blanks) });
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
        disabled={missingCount === 0 && !isFiltered}
        onPress={onToggleFilter}
        style={styles.button}
      />
      <Button
        label={t("grades.report.useSuggestions")}
        icon="checkmark-done"
        isCompact
        disabled={missingCount === 0}
        onPress={() => applySuggestions().catch(showError)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: spacing.sm },
  button: { maxWidth: "100%" },
});
