import { useLocalSearchParams } from "expo-router";

import { PlanScreen } from "../../../src/screens/seating/PlanScreen";

export default function PlanRoute() {
  const { planId } = useLocalSearchParams();
  return <PlanScreen planId={planId} />;
}
