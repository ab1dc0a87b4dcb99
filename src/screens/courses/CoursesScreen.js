import { useState } from "react";
import { View } from "react-native";

import { Screen } from "../../components";
import { useCourses } from "../../hooks/useCourses";
import { useLayout } from "../../hooks/useLayout";
import { useViewSize } from "../../hooks/useViewSize";
import { createThemedStyles } from "../../theme";
import { CourseDetail } from "./CourseDetail";
import { CourseList } from "./CourseList";
import { openCourse } from "./navigation";

const LIST_PANE_WIDTH = 290;

function sortClassesFirst(courses) {
  return [...courses.filter(({ subject }) => subject === null), ...courses.filter(({ subject }) => subject !== null)];
}

export function CoursesScreen() {
  const { isWide, width } = useLayout();
  const styles = useStyles();
  const courses = sortClassesFirst(useCourses());
  const [selectedCourseId, setSelectedCourseId] = useState(null);
  const [detailSize, handleDetailLayout] = useViewSize();
  const selectedCourse = courses.find((course) => course.id === selectedCourseId) ?? courses[0];

  if (!isWide || !selectedCourse) {
    return (
      <Screen>
        <CourseList courses={courses} onOpen={openCourse} />
      </Screen>
    );
  }

  return (
    <Screen style={styles.splitView}>
      <View style={styles.listPane}>
        <CourseList courses={courses} selectedCourseId={selectedCourse.id} onOpen={setSelectedCourseId} />
      </View>
      <View onLayout={handleDetailLayout} style={styles.detailPane}>
        <CourseDetail courseId={selectedCourse.id} width={detailSize?.width ?? width - LIST_PANE_WIDTH} isPane />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  splitView: { flexDirection: "row" },
  listPane: { width: LIST_PANE_WIDTH, borderRightWidth: 1, borderColor: colors.border },
  detailPane: { flex: 1, backgroundColor: colors.surface },
}));
