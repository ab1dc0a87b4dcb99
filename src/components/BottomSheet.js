import { ScrollView, StyleSheet, View } from "react-native";

import { useLayout } from "../hooks/useLayout";
import { useTranslation } from "../i18n";
import { MAX_FORM_WIDTH, spacing } from "../theme";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { useSnackbarDismissal } from "./SnackbarProvider";
import { Subtitle, Text } from "./Text";

/** A sheet at the bottom of a phone, and a centered panel on a tablet. Its children scroll; its footer does not. */
export function BottomSheet({ visible = true, title, subtitle, onClose, footer, isPadded = true, children }) {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  // An earlier message would cover the sheet's last rows.
  useSnackbarDismissal(visible);

  if (!visible) return null;
  return (
    <Overlay role="dialog" label={title} maxWidth={MAX_FORM_WIDTH} isDocked={!isTablet} onDismiss={onClose}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" aria-level={2} variant="headerTitle">
            {title}
          </Text>
          <Subtitle text={subtitle} />
        </View>
        <IconButton icon="close" color="textSecondary" label={t("common.close")} onPress={onClose} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isPadded && styles.paddedContent]}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.sm,
    paddingTop: spacing.md,
    paddingLeft: spacing.lg,
  },
  titles: { flex: 1, paddingVertical: spacing.xs },
  content: { paddingBottom: spacing.lg },
  paddedContent: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});
