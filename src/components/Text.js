import { Text as NativeText, StyleSheet } from "react-native";

import { fonts, typography, useTheme } from "../theme";

/** variant is a key of typography, color a key of theme.colors, and weight a key of fonts. */
export function Text({ variant = "body", color = "text", weight, align, isTabular = false, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <NativeText
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
});
