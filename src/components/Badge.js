import { StyleSheet, View } from "react-native";

import { useTranslation } from "../i18n";
import { getToneColorNames, radii, spacing, useTheme } from "../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function Badge({ label, icon, tone = "neutral", style }) {
  const { colors } = useTheme();
  const { text, tint } = getToneColorNames(tone);
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }, style]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="label" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function PendingBadge({ count, style }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return <Badge tone="pending" icon="cloud-upload-outline" label={t("common.pendingCount", { count })} style={style} />;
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
