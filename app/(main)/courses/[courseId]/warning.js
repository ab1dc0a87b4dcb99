import { useLocalSearchParams } from "expo-router";

import { WarningFormScreen } from "../../../../src/screens/warnings/WarningFormScreen";

export default function WarningRoute() {
  const { courseId, warningId, studentId } = useLocalSearchParams();
  return <WarningFormScreen courseId={courseId} warningId={warningId} studentId={studentId} />;
}
