import { Stack, useLocalSearchParams } from "expo-router";

import { CourseScreen } from "../../../../src/screens/courses/CourseScreen";
import { EDGE_SWIPE_ONLY_OPTIONS } from "../../../../src/screens/courses/navigation";

export default function CourseRoute() {
  const { courseId, segment, filter } = useLocalSearchParams();
  return (
    <>
      <Stack.Screen options={EDGE_SWIPE_ONLY_OPTIONS} />
      <CourseScreen courseId={courseId} initialSegment={{ name: segment, filter }} />
    </>
  );
}
