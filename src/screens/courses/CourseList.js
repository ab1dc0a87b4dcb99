import { EmptyState, ScrollContent } from "../../components";
import { useSyncStore } from "../../hooks/useSyncStore";
import { useTranslation } from "../../i18n";
import { CourseCard } from "./CourseCard";
import { CourseListHeader } from "./CourseListHeader";
import { openSignIn } from "./navigation";

/** selectedCourseId is set only in the split view. */
export function CourseList({ courses, selectedCourseId, onOpen }) {
  const { t } = useTranslation();
  const lastSyncAt = useSyncStore((state) => state.lastSyncAt);

  return (
    <>
      <CourseListHeader lastSyncAt={lastSyncAt} isPane={selectedCourseId !== undefined} />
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
