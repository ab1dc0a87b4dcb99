import { StyleSheet, View } from "react-native";

import { useTranslation } from "../i18n";
import { spacing } from "../theme";
import { IconButton } from "./IconButton";
import { navigateBack } from "./navigation";
import { Subtitle, Text } from "./Text";

function Titles({ title, subtitle, variant, style }) {
  return (
    <View style={style}>
      {Boolean(title) && (
        <Text role="heading" variant={variant} numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
      )}
      <Subtitle text={subtitle} numberOfLines={2} maxFontSizeMultiplier={1.5} />
    </View>
  );
}

/** The large title of a tab. children are rendered at its right, or below it when the row is too narrow. */
export function TabHeader({ title, subtitle, style, children }) {
  return (
    <View style={[styles.tabHeader, style]}>
      <Titles title={title} subtitle={subtitle} variant="screenTitle" style={styles.tabTitles} />
      {children}
    </View>
  );
}

/** The header of a stack screen. children are its actions. A tablet's detail pane has no back button. */
export function StackHeader({ title, subtitle, hasBackButton = true, style, children }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.stackHeader, !hasBackButton && styles.paneHeader, style]}>
      {hasBackButton && <IconButton icon="chevron-back" size={24} label={t("common.back")} onPress={navigateBack} />}
      <Titles
        title={title}
        subtitle={subtitle}
        variant={hasBackButton ? "headerTitle" : "title"}
        style={styles.stackTitles}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tabHeader: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  tabTitles: { flexGrow: 1, flexShrink: 1 },
  stackHeader: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    padding: spacing.xs,
    paddingRight: spacing.md,
  },
  paneHeader: { paddingLeft: spacing.lg, paddingTop: spacing.lg },
  stackTitles: { flex: 1 },
});
