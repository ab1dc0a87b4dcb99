import { StyleSheet, View } from "react-native";

import { useTranslation } from "../i18n";
import { getToneColorNames, radii, spacing, useTheme } from "../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

// A count is rendered beside a header's title, which it would otherwise squeeze.
const MAX_COUNT_FONT_SCALE = 1.3;

export function Badge({ label, icon, tone = "neutral", style, ...textProps }) {
  const { colors } = useTheme();
  const { text, tint } = getToneColorNames(tone);
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }, style]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="label" color={text} style={styles.label} {...textProps}>
        {label}
      </Text>
    </View>
  );
}

function CountBadge({ count, ...badgeProps }) {
  return count > 0 && <Badge maxFontSizeMultiplier={MAX_COUNT_FONT_SCALE} {...badgeProps} />;
}

export function PendingBadge({ count }) {
  const { t } = useTranslation();
  return (
    <CountBadge count={count} tone="pending" icon="cloud-upload-outline" label={t("common.pendingCount", { count })} />
  );
}

/** Counts conflicts and rejections. */
export function RefusedBadge({ count }) {
  const { t } = useTranslation();
  return (
    <CountBadge count={count} tone="error" icon="alert-circle-outline" label={t("common.refusedCount", { count })} />
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});
