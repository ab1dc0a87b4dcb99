import { memo } from "react";
import { StyleSheet } from "react-native";

import { SelectField, TabHeader, useSnackbar } from "../../components";
import { useClock } from "../../hooks/useClock";
import { useTerms } from "../../hooks/useTerms";
import { useTranslation } from "../../i18n";
import { spacing } from "../../theme";

/** Memoised, because each entered grade changes a pending count and so renders the course list. */
export const CourseListHeader = memo(function CourseListHeader({ lastSyncAt, isPane }) {
  const { t, formatTerm, formatRelativeTime } = useTranslation();
  const { showError } = useSnackbar();
  const { terms, selectedTerm, selectTerm } = useTerms();
  const subtitle = useClock((now) =>
    lastSyncAt ? t("sync.lastSync", { time: formatRelativeTime(lastSyncAt, now) }) : t("sync.neverSynced"),
  );

  const termPicker = selectedTerm && (
    <SelectField
      label={t("courses.term")}
      options={terms.map((term) => ({ value: term.id, label: formatTerm(term) }))}
      value={selectedTerm.id}
      onChange={(termId) => selectTerm(termId).catch(showError)}
      variant="compact"
      style={isPane && styles.panePicker}
    />
  );

  return (
    <>
      <TabHeader title={t("common.tabs.courses")} subtitle={subtitle}>
        {!isPane && termPicker}
      </TabHeader>
      {isPane && termPicker}
    </>
  );
});

const styles = StyleSheet.create({
  panePicker: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
