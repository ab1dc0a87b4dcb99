import { useEffect } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";

import { useTranslation } from "../i18n";
import { spacing } from "../theme";
import { Button } from "./Button";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

/** Asks before an irreversible action. children are further actions, shown above the confirmation. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  confirmVariant = isDestructive ? "danger" : "primary",
  isLoading = false,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();

  // KeyboardAvoidingView ignores a keyboard that opened before it mounted, which would then cover the buttons.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Overlay role="alertdialog" label={title} maxWidth={380} onDismiss={onCancel}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Text role="heading" aria-level={2} variant="headerTitle">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
        <View style={styles.actions}>
          {children}
          <Button label={confirmLabel} variant={confirmVariant} isLoading={isLoading} onPress={onConfirm} />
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
