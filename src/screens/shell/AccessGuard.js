import { useEffect, useState } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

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
  return children;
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
 * Hides every route, with its sheets and dialogs, while the app is locked. The lock screen is no route itself, so no
 * link can lead around it, and the location and typed input are still there after the unlock.
 */
export function AccessGuard({ children }) {
  const blockingScreen = useBlockingScreen();
  return (
    <>
      <View collapsable={false} style={blockingScreen ? styles.hiddenRoutes : styles.routes}>
        <Portal.Host>{children}</Portal.Host>
      </View>
      {blockingScreen && <BlockingLayer>{blockingScreen}</BlockingLayer>}
    </>
  );
}

const styles = StyleSheet.create({
  routes: { flex: 1 },
  hiddenRoutes: { display: "none" },
});
