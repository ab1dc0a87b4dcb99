import { StyleSheet, View } from "react-native";

import { Text } from "../../../components";
import { useLayout } from "../../../hooks/useLayout";
import { spacing } from "../../../theme";

// The room needs most of the screen, so the panel's captions grow less than body text.
const MAX_FONT_SCALE = 1.3;

/** children are the panel's actions. */
export function PanelHeader({ title, hint, children }) {
  const titleLineCount = useLayout().fontScale > 1 ? 2 : 1;
  return (
    <View style={[styles.header, !children && styles.withoutActions]}>
      <View style={styles.texts}>
        <Text
          role="heading"
          aria-level={2}
          variant="rowTitle"
          numberOfLines={titleLineCount}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Text>
        <Text variant="metadata" color="textSubtle" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {hint}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  texts: { flex: 1, minWidth: "45%" },
  withoutActions: { paddingRight: spacing.lg },
});
