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

/** The optional line below a title. */
export function Subtitle({ text, ...textProps }) {
  if (!text) return null;
  return (
    <Text variant="metadata" color="textSubtle" {...textProps}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
});
