import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayout } from "../hooks/useLayout";
import { useTranslation } from "../i18n";
import { createThemedStyles, MAX_FORM_WIDTH, spacing } from "../theme";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

const SHEET_RADIUS = 24;

/** A sheet at the bottom of a phone, and a centered panel on a tablet. Its children scroll; its footer does not. */
export function BottomSheet({ visible = true, title, subtitle, onClose, footer, isPadded = true, children }) {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  if (!visible) return null;

  return (
    <Overlay
      onDismiss={onClose}
      style={isTablet ? styles.centered : styles.docked}
      contentContainerStyle={[styles.sheet, isTablet && styles.panel]}
    >
      <View role="dialog" aria-label={title} style={[styles.dialog, !isTablet && { marginBottom: insets.bottom }]}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text role="heading" aria-level={2} variant="headerTitle">
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="metadata" color="textSubtle">
                {subtitle}
              </Text>
            )}
          </View>
          <IconButton icon="close" color="textSecondary" label={t("common.close")} onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={isPadded && styles.paddedContent}>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  docked: { justifyContent: "flex-end", marginBottom: 0, paddingTop: spacing.xl },
  centered: { padding: spacing.xl },
  sheet: {
    width: "100%",
    maxWidth: MAX_FORM_WIDTH,
    flexShrink: 1,
    alignSelf: "center",
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
    backgroundColor: colors.surface,
  },
  panel: { borderRadius: SHEET_RADIUS },
  dialog: { flexShrink: 1, paddingBottom: spacing.md },
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.sm,
    paddingTop: spacing.md,
    paddingLeft: spacing.lg,
  },
  titles: { flex: 1 },
  paddedContent: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
