import { useLocalSearchParams } from "expo-router";

import { SharePlanScreen } from "../../../src/screens/seating/sharing/SharePlanScreen";

export default function NewShareRoute() {
  const { planId } = useLocalSearchParams();
  return <SharePlanScreen planId={planId} />;
}
