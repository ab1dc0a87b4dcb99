import { Stack, useLocalSearchParams } from "expo-router";

import { PlanScreen } from "../../../src/screens/seating/PlanScreen";

// From iOS 26 a swipe anywhere on the screen goes back by default, which would compete with a drag.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export default function PlanRoute() {
  const { planId } = useLocalSearchParams();
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <PlanScreen planId={planId} />
    </>
  );
}
