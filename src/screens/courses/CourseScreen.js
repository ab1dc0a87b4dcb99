import { useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { navigateBack, Screen } from "../../components";
import { selectGradebook } from "../../domain/view/selectors";
import { useLayout } from "../../hooks/useLayout";
import { useView } from "../../hooks/useView";
import { CourseDetail } from "./CourseDetail";
import { MissingRecord } from "./MissingRecord";

export function CourseScreen({ courseId, initialSegment }) {
  const { width } = useLayout();
  const { left, right } = useSafeAreaInsets();
  const hasCourse = useView((view) => selectGradebook(view, courseId) !== undefined);
  const [segment, setSegment] = useState(initialSegment);
  if (!hasCourse) return <MissingRecord />;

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
