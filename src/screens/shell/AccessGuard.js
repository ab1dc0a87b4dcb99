import { useEffect, useState } from "react";
import { BackHandler, Keyboard, Platform, StyleSheet, View } from "react-native";

import { OverlayHost } from "../../components";
import { useBackButton } from "../../hooks/useBackButton";
import { useDeviceStore } from "../../hooks/useDeviceStore";
import { useLockStore } from "../../hooks/useLockStore";
import { SetPinScreen } from "../lock/SetPinScreen";
import { UnlockScreen } from "../lock/UnlockScreen";
import { WipeNoticeScreen } from "../pairing/WipeNoticeScreen";
import { StartupErrorScreen } from "./StartupErrorScreen";

const SCREEN_BY_LOCK_STATUS = { failed: StartupErrorScreen, unset: SetPinScreen, locked: UnlockScreen };

/** Keeps the keyboard and Android's back button from reaching the hidden routes. */
function BlockingLayer({ children }) {
  useBackButton(() => BackHandler.exitApp());
  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  return <OverlayHost>{children}</OverlayHost>;
}

function useBlockingScreen() {
  const lockStatus = useLockStore((state) => state.status);
  const wipeNotice = useDeviceStore((state) => state.wipeNotice);
  // A revocation leads to Pair Device, which asks for the new PIN itself before it stores anything.
  const [isPinDeferred, setIsPinDeferred] = useState(false);
  const shouldDeferPin = wipeNotice ? wipeNotice.reason === "revoked" : isPinDeferred && lockStatus === "unset";
  if (shouldDeferPin !== isPinDeferred) setIsPinDeferred(shouldDeferPin);

  if (wipeNotice && lockStatus !== "failed") return <WipeNoticeScreen notice={wipeNotice} />;
  if (lockStatus === "unlocked" || (lockStatus === "unset" && isPinDeferred)) return null;
  const LockStatusScreen = SCREEN_BY_LOCK_STATUS[lockStatus];
  return <LockStatusScreen />;
}

/**
 * Hides every route, with its sheets and dialogs, while the app is locked. The lock screen is not a route, so no deep
 * link can bypass it, and the navigation state and typed input survive the lock.
 */
export function AccessGuard({ children }) {
  const blockingScreen = useBlockingScreen();
  const isBlocked = blockingScreen !== null;
  return (
    <>
      <View collapsable={false} aria-hidden={isBlocked} style={isBlocked ? styles.hiddenRoutes : styles.routes}>
        <OverlayHost>{children}</OverlayHost>
      </View>
      {isBlocked && <BlockingLayer>{blockingScreen}</BlockingLayer>}
    </>
  );
}

const styles = StyleSheet.create({
  routes: { flex: 1 },
  hiddenRoutes: Platform.select({
    // On iOS, display "none" destroys the native views, including the stack's controllers and the gesture recognizers.
    ios: { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: "none" },
    default: { display: "none" },
  }),
});
