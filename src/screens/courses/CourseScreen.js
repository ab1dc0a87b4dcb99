import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Screen } from "../../components";
import { useLayout } from "../../hooks/useLayout";
import { CourseDetail } from "./CourseDetail";

export function CourseScreen({ courseId, initialSegment }) {
  const { width } = useLayout();
  const { left, right } = useSafeAreaInsets();
  return (
    <Screen background="surface">
      <CourseDetail courseId={courseId} initialSegment={initialSegment} width={width - left - right} />
    </Screen>
  );
}
