import { ActivityIndicator, StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from "../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

const COLOR_NAMES_BY_VARIANT = {
  primary: { text: "onPrimary", background: "primary" },
  secondary: { text: "text", background: "surface", border: "border" },
  tonal: { text: "primary", background: "primaryTint" },
  muted: { text: "textSecondary", background: "surfaceMuted" },
  text: { text: "primary" },
  danger: { text: "onSolid", background: "errorSolid" },
  dangerTonal: { text: "error", background: "errorTint" },
};

const DISABLED_COLOR_NAMES = { text: "textSubtle", background: "surfaceMuted" };

/** Paper's own Button truncates its label to one line, which cuts German and enlarged text. This one wraps. */
export function Button({
  label,
  icon,
  variant = "primary",
  isCompact = false,
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const enabledColorNames = COLOR_NAMES_BY_VARIANT[variant];
  const { text, background, border } = disabled ? DISABLED_COLOR_NAMES : enabledColorNames;
  return (
    <TouchableRipple
      role="button"
      aria-busy={isLoading}
      borderless
      disabled={disabled || isLoading}
      rippleColor={colors.pressed}
      style={[
        styles.button,
        isCompact && styles.compact,
        enabledColorNames.background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      <View style={styles.content}>
        {isLoading && <ActivityIndicator size="small" color={colors[text]} aria-hidden />}
        {icon && !isLoading && <Icon name={icon} size={18} color={text} />}
        <Text variant="rowTitle" color={text} align="center" style={styles.label}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  disabled: { opacity: 0.7 },
  content: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.sm },
  label: { flexShrink: 1 },
});
