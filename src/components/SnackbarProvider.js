import { createContext, useContext, useEffect, useMemo, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { useTranslation } from "../i18n";
import { fonts, MAX_FORM_WIDTH, MAX_SIDE_BY_SIDE_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from "../theme";

const DURATION_MS = 7000;
// Clears the tab bar and a form's footer.
const BOTTOM_OFFSET = 64;

const SnackbarContext = createContext(null);

export function SnackbarProvider({ children }) {
  const { t, formatError } = useTranslation();
  const [{ sequenceNumber, message, onUndo }, setSnackbar] = useState({ sequenceNumber: 0, message: null });
  useAnnouncement(message);

  const actions = useMemo(() => {
    function showSnackbar(snackbar) {
      setSnackbar((previous) => ({ ...snackbar, sequenceNumber: previous.sequenceNumber + 1 }));
    }
    function showError(error) {
      // An open keyboard would cover the snackbar.
      Keyboard.dismiss();
      showSnackbar({ message: formatError(error) });
    }
    return { showSnackbar, showError, hideSnackbar: () => showSnackbar({ message: null }) };
  }, [formatError]);

  // Paper dismisses after the Undo handler, which may already have shown the next message.
  function dismissSnackbar() {
    setSnackbar((current) => (current.sequenceNumber === sequenceNumber ? { sequenceNumber, message: null } : current));
  }

  const undoAction = onUndo && {
    label: t("common.undo"),
    onPress: () => Promise.resolve(onUndo()).catch(actions.showError),
    maxFontSizeMultiplier: MAX_SIDE_BY_SIDE_FONT_SCALE,
    labelStyle: styles.actionLabel,
    contentStyle: styles.action,
  };

  return (
    <SnackbarContext value={actions}>
      {children}
      {message && (
        <Snackbar
          key={sequenceNumber}
          visible
          duration={DURATION_MS}
          action={undoAction}
          maxFontSizeMultiplier={MAX_SIDE_BY_SIDE_FONT_SCALE}
          onDismiss={dismissSnackbar}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}
        >
          {message}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

/** Returns showSnackbar({ message, onUndo }), hideSnackbar() and showError(error). */
export function useSnackbar() {
  return useContext(SnackbarContext);
}

/** Hides the current message when isActive becomes true, by default when the caller mounts. */
export function useSnackbarDismissal(isActive = true) {
  const { hideSnackbar } = useSnackbar();
  useEffect(() => {
    if (isActive) hideSnackbar();
  }, [isActive, hideSnackbar]);
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET, maxWidth: MAX_FORM_WIDTH, alignSelf: "center" },
  snackbar: { marginHorizontal: spacing.lg },
  action: { minHeight: MIN_TOUCH_SIZE },
  actionLabel: { fontFamily: fonts.semibold },
});
