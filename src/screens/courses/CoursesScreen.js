import { BackHandler, View } from "react-native";

import { Screen } from "../../components";
import { useCourses } from "../../hooks/useCourses";
import { useLayout } from "../../hooks/useLayout";
import { useViewSize } from "../../hooks/useViewSize";
import { createThemedStyles } from "../../theme";
import { BackButtonHandler } from "./BackButtonHandler";
import { CourseDetail } from "./CourseDetail";
import { CourseList } from "./CourseList";
import { openCourse } from "./navigation";
import { useOpenCourse } from "./useOpenCourse";

const LIST_PANE_WIDTH = 290;

function sortClassesFirst(courses) {
  return [...courses.filter(({ subject }) => subject === null), ...courses.filter(({ subject }) => subject !== null)];
}

export function CoursesScreen() {
  const { isTablet, isWide, width } = useLayout();
  const styles = useStyles();
  const courses = sortClassesFirst(useCourses());
  const { course, segment, selectSegment, showCourse, closeCourse } = useOpenCourse(courses, isWide);
  const [detailSize, handleDetailLayout] = useViewSize();
  const detailWidth = detailSize?.width ?? width - (isWide ? LIST_PANE_WIDTH : 0);

  if (!course) {
    return (
      <Screen>
        <CourseList courses={courses} onOpen={isTablet ? showCourse : openCourse} />
      </Screen>
    );
  }

  return (
    <View style={styles.splitView}>
      {/* Mounting it on a rotation would give it priority over the handlers of the keypad and the roll call. */}
      <BackButtonHandler onPress={isWide ? () => BackHandler.exitApp() : closeCourse} />
      {isWide && (
        <View style={styles.listPane}>
          <Screen style={styles.listScreen}>
            <CourseList courses={courses} selectedCourseId={course.id} onOpen={showCourse} />
          </Screen>
        </View>
      )}
      <Screen background="surface">
        <View onLayout={handleDetailLayout} style={styles.detailPane}>
          <CourseDetail
            key={course.id}
            courseId={course.id}
            segment={segment}
            onSelectSegment={selectSegment}
            width={detailWidth}
            onBack={isWide ? undefined : closeCourse}
          />
        </View>
      </Screen>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  splitView: { flex: 1, flexDirection: "row" },
  listPane: { width: LIST_PANE_WIDTH, borderRightWidth: 1, borderColor: colors.border },
  listScreen: { paddingRight: 0 },
  detailPane: { flex: 1 },
}));
