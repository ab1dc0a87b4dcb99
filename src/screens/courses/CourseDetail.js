import { useCallback } from "react";

import { Banner, EmptyState, ScrollContent, useSnackbarDismissal } from "../../components";
import { useGradebook } from "../../hooks/useGradebook";
import { useTranslation } from "../../i18n";
import { AbsencesSegment } from "../absences/AbsencesSegment";
import { PartialGradesSegment } from "../grades/PartialGradesSegment";
import { ReportGradesSegment } from "../grades/ReportGradesSegment";
import { StudentsSegment } from "../students/StudentsSegment";
import { WarningsSegment } from "../warnings/WarningsSegment";
import { CourseHeader } from "./CourseHeader";
import { openSyncTab } from "./navigation";
import { SegmentToolbar } from "./SegmentToolbar";

const SEGMENT_COMPONENTS = {
  students: StudentsSegment,
  partialGrades: PartialGradesSegment,
  reportGrades: ReportGradesSegment,
  absences: AbsencesSegment,
  warnings: WarningsSegment,
};
const SUBJECT_LAYOUT = { segments: Object.keys(SEGMENT_COMPONENTS), defaultSegment: "partialGrades" };
const CLASS_LAYOUT = { segments: ["students", "absences"], defaultSegment: "students" };

/** `segment` is { name, filter }, and `width` the available width. Beside the course list there is no onBack. */
export function CourseDetail({ courseId, segment, onSelectSegment, width, onBack }) {
  const { t, formatCourseName } = useTranslation();
  const gradebook = useGradebook(courseId);
  const selectSegment = useCallback((name) => onSelectSegment({ name }), [onSelectSegment]);
  // The Undo of another course's entry would appear to belong to this one.
  useSnackbarDismissal();

  const { course, students } = gradebook;
  const { segments, defaultSegment } = course.subject === null ? CLASS_LAYOUT : SUBJECT_LAYOUT;
  const segmentName = segments.includes(segment.name) ? segment.name : defaultSegment;
  const Segment = SEGMENT_COMPONENTS[segmentName];
  const subtitleKey = segmentName === "reportGrades" ? "courses.reportGradeProgress" : "courses.studentCount";

  return (
    <>
      <CourseHeader
        courseId={courseId}
        title={formatCourseName(course)}
        subtitle={
          !course.isFlagged && t(subtitleKey, { count: course.studentCount, reportGradeCount: course.reportGradeCount })
        }
        hasSyncButton={!course.isFlagged}
        segments={segments}
        selectedSegment={segmentName}
        onSelect={selectSegment}
        onBack={onBack}
      />
      {course.isFlagged && (
        <SegmentToolbar>
          <Banner
            tone="error"
            icon="flag-outline"
            message={t("courses.flagged.message")}
            actionLabel={t("courses.review")}
            onAction={openSyncTab}
          />
        </SegmentToolbar>
      )}
      {students.length > 0 ? (
        <Segment
          key={`${courseId} ${segment.filter}`}
          gradebook={gradebook}
          width={width}
          initialFilter={segment.filter}
        />
      ) : (
        <ScrollContent>
          <EmptyState icon="people-outline" title={t("students.empty.title")} message={t("students.empty.message")} />
        </ScrollContent>
      )}
    </>
  );
}
