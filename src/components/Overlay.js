import { KeyboardAvoidingView, Pressable, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { useBackButton } from "../hooks/useBackButton";
import { createThemedStyles, spacing } from "../theme";
import { OverlayPortal } from "./OverlayHost";

const PANEL_RADIUS = 24;
const ENTERING_ANIMATION = FadeIn.duration(150);

/** Reads the insets inside the portal, because a tab's own insets omit the edge that the tab bar covers. */
function Panel({ role, label, maxWidth, isDocked = false, children }) {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const placement = isDocked
    ? { paddingBottom: insets.bottom }
    : { marginBottom: insets.bottom, borderRadius: PANEL_RADIUS };
  return (
    <View style={[styles.area, isDocked ? styles.docked : styles.centered, { marginTop: insets.top }]}>
      <View role={role} aria-label={label} style={[styles.panel, placement, { maxWidth }]}>
        {children}
      </View>
    </View>
  );
}

/**
 * A modal panel inside the app's view tree, centered or docked at the bottom. A native Modal would stay above the
 * lock screen, and on iOS Paper's Modal does not shrink content that is taller than the window.
 */
export function Overlay({ label, onDismiss, ...panelProps }) {
  const styles = useStyles();
  useAnnouncement(label);
  useBackButton(onDismiss);

  return (
    <OverlayPortal>
      <Animated.View entering={ENTERING_ANIMATION} onAccessibilityEscape={onDismiss} style={styles.backdrop}>
        <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView behavior="padding" style={styles.area}>
          <Panel label={label} {...panelProps} />
        </KeyboardAvoidingView>
      </Animated.View>
    </OverlayPortal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  area: { flex: 1, pointerEvents: "box-none" },
  docked: { justifyContent: "flex-end", paddingTop: spacing.xl },
  centered: { justifyContent: "center", padding: spacing.xl },
  panel: {
    width: "100%",
    flexShrink: 1,
    alignSelf: "center",
    overflow: "hidden",
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
    backgroundColor: colors.surface,
  },
}));
