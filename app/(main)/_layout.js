import { Stack } from "expo-router";
import { useState } from "react";

import { ConfirmationProvider, OverlayHost, SnackbarProvider } from "../../src/components";
import { useLockStore } from "../../src/hooks/useLockStore";
import { useStackOptions } from "../../src/screens/shell/useStackOptions";

export const unstable_settings = { anchor: "(tabs)" };

// From iOS 26 a swipe anywhere on the screen goes back by default, which competes with a horizontal scroll or drag.
const EDGE_SWIPE_ONLY_OPTIONS = { fullScreenGestureEnabled: false };

export default function MainLayout() {
  const stackOptions = useStackOptions();
  const isUnlocked = useLockStore((state) => state.status === "unlocked");
  // The screens mount at the first unlock. At a later lock AccessGuard hides them, so that typed input survives.
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(isUnlocked);
  if (isUnlocked && !hasBeenUnlocked) setHasBeenUnlocked(true);
  if (!hasBeenUnlocked) return null;

  return (
    <SnackbarProvider>
      <ConfirmationProvider>
        <OverlayHost>
          <Stack screenOptions={stackOptions}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="courses/[courseId]/index" options={EDGE_SWIPE_ONLY_OPTIONS} />
            <Stack.Screen name="plans/[planId]" options={EDGE_SWIPE_ONLY_OPTIONS} />
          </Stack>
        </OverlayHost>
      </ConfirmationProvider>
    </SnackbarProvider>
  );
}
