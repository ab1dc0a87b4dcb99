import { Stack, useLocalSearchParams } from "expo-router";

import { EDGE_SWIPE_ONLY_OPTIONS } from "../../../src/screens/courses/navigation";
import { PlanScreen } from "../../../src/screens/seating/PlanScreen";

export default function PlanRoute() {
  const { planId } = useLocalSearchParams();
  return (
    <>
      <Stack.Screen options={EDGE_SWIPE_ONLY_OPTIONS} />
      <PlanScreen planId={planId} />
    </>
  );
}
