import { View } from "react-native";

import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from "../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const THUMB_SIZE = 24;

/** The whole row is the switch. Paper's Switch is smaller than a touch target and has Material 2's shape on Android. */
export function SwitchRow({ label, value, onValueChange, style }) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      style={[styles.row, style]}
    >
      <Text variant="rowTitle" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb}>{value && <Icon name="checkmark" size={16} color="brand" />}</View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: spacing.md },
  label: { flex: 1 },
  track: { width: 52, padding: spacing.xs, borderRadius: radii.round, backgroundColor: colors.borderStrong },
  checkedTrack: { alignItems: "flex-end", backgroundColor: colors.brand },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colors.onSolid,
  },
}));
