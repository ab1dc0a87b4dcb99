import { useLocalSearchParams } from "expo-router";

import { CourseScreen } from "../../../../src/screens/courses/CourseScreen";

export default function CourseRoute() {
  const { courseId, segment } = useLocalSearchParams();
  return <CourseScreen courseId={courseId} initialSegment={segment} />;
}
