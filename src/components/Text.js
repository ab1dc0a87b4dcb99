import { Text as NativeText, StyleSheet } from "react-native";

import { createThemedStyles, fonts, typography } from "../theme";

/** variant is a key of typography, color a key of theme.colors, and weight a key of fonts. */
export function Text({ variant = "body", color = "text", weight, align, isTabular = false, style, ...textProps }) {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      style={[
        variantStyles[variant],
        colorStyles[color],
        alignStyles[align],
        weightStyles[weight],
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

function mapValues(object, mapValue) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]));
}

// Every combination is built from static styles, because a list renders hundreds of texts.
const variantStyles = StyleSheet.create(typography);
const weightStyles = StyleSheet.create(mapValues(fonts, (fontFamily) => ({ fontFamily })));
const useColorStyles = createThemedStyles(({ colors }) => mapValues(colors, (color) => ({ color })));
const alignStyles = StyleSheet.create({
  left: { textAlign: "left" },
  center: { textAlign: "center" },
  right: { textAlign: "right" },
});

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
});
