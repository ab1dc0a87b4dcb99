import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { useLayout } from "../hooks/useLayout";
import { getToneColorNames, MAX_SIDE_BY_SIDE_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing, useTheme } from "../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

// A banner above a list or the grid does not scroll, and must leave them room.
const MAX_FONT_SCALE = 1.5;
const ICON_BY_TONE = {
  neutral: "information-circle-outline",
  primary: "information-circle-outline",
  pending: "cloud-upload-outline",
  error: "alert-circle-outline",
  success: "checkmark-circle-outline",
};

export function Banner({ message, tone = "primary", icon = ICON_BY_TONE[tone], actionLabel, onAction, style }) {
  const { colors } = useTheme();
  const { text, tint } = getToneColorNames(tone);
  const isError = tone === "error";
  const isStacked = useLayout().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  useAnnouncement(isError ? message : null);

  return (
    <View style={[styles.banner, isStacked && styles.stackedBanner, { backgroundColor: colors[tint] }, style]}>
      <Icon name={icon} color={text} />
      <Text
        role={isError ? "alert" : undefined}
        variant="metadata"
        weight="medium"
        color={text}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      {actionLabel && (
        <Touchable onPress={onAction} style={[styles.action, isStacked && styles.stackedAction]}>
          <Text variant="metadata" weight="bold" color={text} align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  stackedBanner: { flexWrap: "wrap", rowGap: 0 },
  stackedAction: { width: "100%", maxWidth: "100%", alignItems: "flex-end" },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "40%",
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingLeft: spacing.xs,
  },
});
