import { Banner } from "../../components";
import { useTranslation } from "../../i18n";
import { openSignIn } from "./navigation";

const MISSING_GRADES_SEGMENT = { name: "reportGrades", filter: "missing" };

/** Counts the missing report grades while grade entry is open, and opens the first course that lacks any. */
export function MissingGradesBanner({ courses, onOpen }) {
  const { t } = useTranslation();
  const gradedCourses = courses.filter(
    (course) => course.subject !== null && course.gradeEntryOpen && !course.isFlagged && course.studentCount > 0,
  );
  if (gradedCourses.length === 0) return null;

  const incompleteCourses = gradedCourses.filter((course) => course.reportGradeCount < course.studentCount);
  if (incompleteCourses.length === 0) {
    const isSynced = gradedCourses.every((course) => course.pendingCount === 0);
    if (isSynced) return <Banner tone="success" message={t("courses.missingGrades.none")} />;
    return (
      <Banner
        tone="pending"
        message={t("courses.missingGrades.unsent")}
        actionLabel={t("courses.missingGrades.send")}
        onAction={openSignIn}
      />
    );
  }

  const count = incompleteCourses.reduce((sum, course) => sum + course.studentCount - course.reportGradeCount, 0);
  return (
    <Banner
      icon="create-outline"
      message={t("courses.missingGrades.message", {
        count,
        courses: t("courses.missingGrades.courses", { count: incompleteCourses.length }),
      })}
      actionLabel={t("courses.missingGrades.action")}
      onAction={() => onOpen(incompleteCourses[0].id, MISSING_GRADES_SEGMENT)}
    />
  );
}
