import { Pressable, StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";

import { MIN_TOUCH_SIZE, spacing } from "../theme";
import { Text } from "./Text";

export function SwitchRow({ label, value, onValueChange, style }) {
  return (
    <View style={[styles.row, style]}>
      {/* The label enlarges the touch target. Screen readers and keyboards use the switch itself. */}
      <Pressable accessible={false} tabIndex={-1} onPress={() => onValueChange(!value)} style={styles.texts}>
        <Text variant="rowTitle">{label}</Text>
      </Pressable>
      <Switch aria-label={label} value={value} onValueChange={onValueChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { minHeight: MIN_TOUCH_SIZE, flex: 1, justifyContent: "center" },
});
