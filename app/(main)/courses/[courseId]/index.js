import { useLocalSearchParams } from "expo-router";

import { CourseScreen } from "../../../../src/screens/courses/CourseScreen";

export default function CourseRoute() {
  const { courseId, segment, filter } = useLocalSearchParams();
  return <CourseScreen courseId={courseId} initialSegment={{ name: segment, filter }} />;
}
