import { useLocalSearchParams } from "expo-router";

import { AbsenceFormScreen } from "../../../../src/screens/absences/AbsenceFormScreen";

export default function AbsenceRoute() {
  const { courseId, absenceId, studentIds = "" } = useLocalSearchParams();
  return <AbsenceFormScreen courseId={courseId} absenceId={absenceId} studentIds={String(studentIds).split(",")} />;
}
