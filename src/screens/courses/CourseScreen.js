import { useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { navigateBack, Screen } from "../../components";
import { useCourse } from "../../hooks/useCourse";
import { useLayout } from "../../hooks/useLayout";
import { CourseDetail } from "./CourseDetail";
import { MissingRecord } from "./MissingRecord";

export function CourseScreen({ courseId, initialSegment }) {
  const { width } = useLayout();
  const { left, right } = useSafeAreaInsets();
  const course = useCourse(courseId);
  const [segment, setSegment] = useState(initialSegment);
  if (!course) return <MissingRecord />;

  return (
    <Screen background="surface">
      <CourseDetail
        courseId={courseId}
        segment={segment}
        onSelectSegment={setSegment}
        width={width - left - right}
        onBack={navigateBack}
      />
    </Screen>
  );
}
