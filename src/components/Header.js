import { StyleSheet, View } from "react-native";

import { useTranslation } from "../i18n";
import { MIN_TOUCH_SIZE, spacing } from "../theme";
import { IconButton } from "./IconButton";
import { navigateBack } from "./navigation";
import { Subtitle, Text } from "./Text";

const TITLE_TEXT_PROPS = { numberOfLines: 2, maxFontSizeMultiplier: 1.5 };

/** The large title of a tab. children are rendered at its right, or below it when the row is too narrow. */
export function TabHeader({ title, subtitle, children }) {
  return (
    <View style={styles.tabHeader}>
      <View style={styles.tabTitleRow}>
        <Text role="heading" variant="screenTitle" style={styles.tabTitle} {...TITLE_TEXT_PROPS}>
          {title}
        </Text>
        {children}
      </View>
      <Subtitle text={subtitle} {...TITLE_TEXT_PROPS} />
    </View>
  );
}

/** The header of a stack screen. children are its actions. A tablet's detail pane has no back button. */
export function StackHeader({ title, subtitle, hasBackButton = true, onBack = navigateBack, style, children }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.stackHeader, !hasBackButton && styles.paneHeader, style]}>
      {hasBackButton && <IconButton icon="chevron-back" size={24} label={t("common.back")} onPress={onBack} />}
      <View style={styles.stackTitles}>
        {Boolean(title) && (
          <Text role="heading" variant={hasBackButton ? "headerTitle" : "title"} {...TITLE_TEXT_PROPS}>
            {title}
          </Text>
        )}
        <Subtitle text={subtitle} {...TITLE_TEXT_PROPS} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tabHeader: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  tabTitleRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  tabTitle: { flexGrow: 1, flexShrink: 1 },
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
