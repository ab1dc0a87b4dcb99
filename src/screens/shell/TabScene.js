import { useMemo } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

/** Removes the inset that the tab bar already covers, so that Screen pads a tab correctly. */
export function TabScene({ hasRail, children }) {
  const insets = useSafeAreaInsets();
  const sceneInsets = useMemo(() => ({ ...insets, [hasRail ? "left" : "bottom"]: 0 }), [insets, hasRail]);
  return <SafeAreaInsetsContext value={sceneInsets}>{children}</SafeAreaInsetsContext>;
}
