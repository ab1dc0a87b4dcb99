import { router } from "expo-router";

/** A screen that a deep link opened can be the only one in the stack. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
