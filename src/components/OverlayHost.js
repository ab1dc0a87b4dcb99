import { createContext, useContext, useLayoutEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

const OverlayCountContext = createContext(null);

/** Renders its descendants' overlays above children, and hides children from screen readers while one is open. */
export function OverlayHost({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View collapsable={false} aria-hidden={overlayCount > 0} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </OverlayCountContext>
  );
}

/** Renders children in the nearest OverlayHost. They receive the host's contexts, not the caller's. */
export function OverlayPortal({ children }) {
  const setOverlayCount = useContext(OverlayCountContext);

  useLayoutEffect(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
