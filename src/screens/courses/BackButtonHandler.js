import { useIsFocused } from "expo-router";

import { useBackButton } from "../../hooks/useBackButton";

function BackButtonSubscription({ onPress }) {
  useBackButton(onPress);
  return null;
}

/** While it is mounted and its route is focused, Android's back button calls onPress instead of leaving the route. */
export function BackButtonHandler({ onPress }) {
  return useIsFocused() ? <BackButtonSubscription onPress={onPress} /> : null;
}
