import { StyleSheet } from "react-native";

import { EmptyState, ScrollContent, SelectField, TabHeader, useSnackbar } from "../../components";
import { useClock } from "../../hooks/useClock";
import { useSyncStore } from "../../hooks/useSyncStore";
import { useTerms } from "../../hooks/useTerms";
import { useTranslation } from "../../i18n";
import { MAX_CONTENT_WIDTH } from "../../theme";
import { CourseCard } from "./CourseCard";
import { openSignIn } from "./navigation";

/** selectedCourseId is set only while the list stands beside that course. */
export function CourseList({ courses, selectedCourseId, onOpen }) {
  const { t, formatTerm, formatRelativeTime } = useTranslation();
  const { showError } = useSnackbar();
  const { terms, selectedTerm, selectTerm } = useTerms();
  const lastSyncAt = useSyncStore((state) => state.lastSyncAt);
  const subtitle = useClock((now) =>
    lastSyncAt ? t("sync.lastSync", { time: formatRelativeTime(lastSyncAt, now) }) : t("sync.neverSynced"),
  );

  return (
    <>
      <TabHeader title={t("common.tabs.courses")} subtitle={subtitle} style={styles.header}>
        {selectedTerm && (
          <SelectField
            label={t("courses.term")}
            options={terms.map((term) => ({ value: term.id, label: formatTerm(term) }))}
            value={selectedTerm.id}
            onChange={(termId) => selectTerm(termId).catch(showError)}
            isCompact
            style={selectedCourseId && styles.fullWidth}
          />
        )}
      </TabHeader>
      <ScrollContent>
        {courses.map((course) => (
          <CourseCard
            key={course.id}
            course={course}
            isSelected={selectedCourseId && course.id === selectedCourseId}
            onOpen={onOpen}
          />
        ))}
        {courses.length === 0 && (
          <EmptyState
            icon="albums-outline"
            title={t("courses.empty.title")}
            message={t(lastSyncAt ? "courses.empty.afterSync" : "courses.empty.beforeSync")}
            actionLabel={t("courses.empty.action")}
            actionIcon="sync-outline"
            onAction={openSignIn}
          />
        )}
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  header: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  fullWidth: { width: "100%" },
});
