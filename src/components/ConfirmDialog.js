import { ScrollView, View } from "react-native";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { useTranslation } from "../i18n";
import { createThemedStyles, spacing } from "../theme";
import { Button } from "./Button";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

/** Asks before an irreversible action. children are further actions, shown above the confirmation. */
export function ConfirmDialog({
  visible = true,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(visible ? title : null);
  if (!visible) return null;

  return (
    <Overlay onDismiss={onCancel} dismissable={!isLoading} style={styles.overlay} contentContainerStyle={styles.dialog}>
      <ScrollView
        role="alertdialog"
        aria-label={title}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Text role="heading" aria-level={2} variant="headerTitle">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
        <View style={styles.actions}>
          {children}
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t("common.cancel")}
            variant="secondary"
            disabled={isLoading}
            onPress={onCancel}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { padding: spacing.xl },
  dialog: {
    width: "100%",
    maxWidth: 380,
    flexShrink: 1,
    alignSelf: "center",
    borderRadius: 24,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
