import { memo } from "react";
import { StyleSheet } from "react-native";

import { SelectField, TabHeader, useSnackbar } from "../../components";
import { useClock } from "../../hooks/useClock";
import { useTerms } from "../../hooks/useTerms";
import { useTranslation } from "../../i18n";
import { MAX_CONTENT_WIDTH } from "../../theme";

/** Memoised, because each entered grade changes a pending count and so renders the course list. */
export const CourseListHeader = memo(function CourseListHeader({ lastSyncAt, isPane }) {
  const { t, formatTerm, formatRelativeTime } = useTranslation();
  const { showError } = useSnackbar();
  const { terms, selectedTerm, selectTerm } = useTerms();
  const subtitle = useClock((now) =>
    lastSyncAt ? t("sync.lastSync", { time: formatRelativeTime(lastSyncAt, now) }) : t("sync.neverSynced"),
  );

  return (
    <TabHeader title={t("common.tabs.courses")} subtitle={subtitle} style={styles.header}>
      {selectedTerm && (
        <SelectField
          label={t("courses.term")}
          options={terms.map((term) => ({ value: term.id, label: formatTerm(term) }))}
          value={selectedTerm.id}
          onChange={(termId) => selectTerm(termId).catch(showError)}
          isCompact
          style={isPane && styles.fullWidth}
        />
      )}
    </TabHeader>
  );
});

const styles = StyleSheet.create({
  header: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  fullWidth: { width: "100%" },
});
