import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { Modal, Portal } from "react-native-paper";

import { useTranslation } from "../i18n";

/** A modal layer inside the app's view tree. A native Modal would stay above the lock screen. */
export function Overlay(modalProps) {
  const { t } = useTranslation();
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View style={styles.areaAboveKeyboard}>
          <Modal visible overlayAccessibilityLabel={t("common.dismiss")} {...modalProps} />
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  areaAboveKeyboard: { flex: 1 },
});
