import { StyleSheet, View } from "react-native";

import { Banner, EmptyState, ScrollContent, useHasTwoColumns } from "../../components";
import { useSyncStore } from "../../hooks/useSyncStore";
import { useTranslation } from "../../i18n";
import { spacing } from "../../theme";
import { CourseCard } from "./CourseCard";
import { CourseListHeader } from "./CourseListHeader";
import { MissingGradesBanner } from "./MissingGradesBanner";
import { openSignIn, openSyncTab } from "./navigation";
import { useRefusedCount } from "./useRefusedCount";

/** selectedCourseId is set only in the split view. onOpen takes a course ID and optionally a segment. */
export function CourseList({ courses, selectedCourseId, onOpen }) {
  const { t } = useTranslation();
  const lastSyncAt = useSyncStore((state) => state.lastSyncAt);
  const refusedCount = useRefusedCount(courses);
  const isPane = selectedCourseId !== undefined;
  const hasTwoColumns = useHasTwoColumns() && !isPane;

  return (
    <>
      <CourseListHeader lastSyncAt={lastSyncAt} isPane={isPane} />
      <ScrollContent maxWidth="100%">
        {/* A rejected grade counts as missing, but is to be reapplied and not entered again. */}
        {refusedCount > 0 ? (
          <Banner
            tone="error"
            message={t("sync.status.refused", { count: refusedCount })}
            actionLabel={t("courses.review")}
            onAction={openSyncTab}
          />
        ) : (
          <MissingGradesBanner courses={courses} onOpen={onOpen} />
        )}
        <View style={styles.grid}>
          {courses.map((course) => (
            <View key={course.id} style={[styles.cell, hasTwoColumns && styles.halfCell]}>
              <CourseCard
                course={course}
                isSelected={isPane ? course.id === selectedCourseId : undefined}
                onOpen={onOpen}
              />
            </View>
          ))}
        </View>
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
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.md / 2 },
  cell: { width: "100%", padding: spacing.md / 2 },
  halfCell: { width: "50%" },
});
