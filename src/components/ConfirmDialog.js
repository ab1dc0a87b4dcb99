import { ScrollView, StyleSheet, View } from "react-native";

import { useTranslation } from "../i18n";
import { spacing } from "../theme";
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
  if (!visible) return null;

  return (
    <Overlay role="alertdialog" label={title} maxWidth={380} onDismiss={onCancel}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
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

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.xl },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
