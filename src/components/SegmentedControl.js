import { View } from "react-native";

import { createThemedStyles, MAX_SIDE_BY_SIDE_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing } from "../theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** options is a list of { value, label }. label names the group for screen readers. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="metadata"
                weight="semibold"
                color={isSelected ? "text" : "textSecondary"}
                align="center"
                maxFontSizeMultiplier={MAX_SIDE_BY_SIDE_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  track: { flexDirection: "row", borderRadius: radii.control, backgroundColor: colors.surfaceMuted },
  target: { minHeight: MIN_TOUCH_SIZE, flexGrow: 1, flexShrink: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: radii.control - 3,
  },
  selectedSegment: {
    borderColor: isDark ? colors.borderStrong : colors.border,
    backgroundColor: isDark ? colors.border : colors.surface,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
}));
