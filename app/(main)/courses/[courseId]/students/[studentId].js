import { useLocalSearchParams } from "expo-router";

import { StudentScreen } from "../../../../../src/screens/students/StudentScreen";

export default function StudentRoute() {
  const { courseId, studentId } = useLocalSearchParams();
  return <StudentScreen courseId={courseId} studentId={studentId} />;
}
