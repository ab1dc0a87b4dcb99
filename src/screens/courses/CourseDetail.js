import { useState } from "react";
import { View } from "react-native";

import { Banner, EmptyState, PendingBadge, ScrollContent, StackHeader } from "../../components";
import { useGradebook } from "../../hooks/useGradebook";
import { useLayout } from "../../hooks/useLayout";
import { useTranslation } from "../../i18n";
import { createThemedStyles } from "../../theme";
import { AbsencesSegment } from "../absences/AbsencesSegment";
import { PartialGradesSegment } from "../grades/PartialGradesSegment";
import { ReportGradesSegment } from "../grades/ReportGradesSegment";
import { StudentsSegment } from "../students/StudentsSegment";
import { WarningsSegment } from "../warnings/WarningsSegment";
import { openSyncTab } from "./navigation";
import { SegmentTabs } from "./SegmentTabs";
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

/** `width` is the available width, and isPane is true beside the course list. */
export function CourseDetail({ courseId, initialSegment, width, isPane = false }) {
  const { t, formatCourseName } = useTranslation();
  const { isTablet, isLandscape } = useLayout();
  const styles = useStyles();
  const gradebook = useGradebook(courseId);
  const [requestedSegment, setRequestedSegment] = useState(initialSegment);

  const { course, students } = gradebook;
  const { segments, defaultSegment } = course.subject === null ? CLASS_LAYOUT : SUBJECT_LAYOUT;
  const segment = segments.includes(requestedSegment) ? requestedSegment : defaultSegment;
  const Segment = SEGMENT_COMPONENTS[segment];
  const subtitleKey = segment === "reportGrades" ? "courses.reportGradeProgress" : "courses.studentCount";
  const hasSingleRowHeader = isLandscape && !isTablet;

  return (
    <>
      <View style={[styles.header, hasSingleRowHeader && styles.singleRowHeader]}>
        <StackHeader
          title={formatCourseName(course)}
          subtitle={
            !course.isFlagged &&
            t(subtitleKey, { count: course.studentCount, reportGradeCount: course.reportGradeCount })
          }
          hasBackButton={!isPane}
          style={hasSingleRowHeader && styles.singleRowTitle}
        >
          <PendingBadge count={course.pendingCount} style={styles.badge} />
        </StackHeader>
        <SegmentTabs segments={segments} selectedSegment={segment} onSelect={setRequestedSegment} />
      </View>
      {course.isFlagged && (
        <SegmentToolbar>
          <Banner
            tone="error"
            icon="flag-outline"
            message={t("courses.flagged.message")}
            actionLabel={t("courses.flagged.action")}
            onAction={openSyncTab}
          />
        </SegmentToolbar>
      )}
      {students.length > 0 ? (
        <Segment key={courseId} gradebook={gradebook} width={width} />
      ) : (
        <ScrollContent>
          <EmptyState icon="people-outline" title={t("students.empty.title")} message={t("students.empty.message")} />
        </ScrollContent>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { borderBottomWidth: 1, borderColor: colors.border },
  singleRowHeader: { flexDirection: "row" },
  singleRowTitle: { width: 300 },
  badge: { maxWidth: "40%" },
}));
