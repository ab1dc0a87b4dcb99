import { StyleSheet, View } from "react-native";

import { spacing } from "../theme";
import { Text } from "./Text";

/** A read-only value under its label, for a RowGroup. The value can be copied. */
export function DetailRow({ label, value }) {
  return (
    <View style={styles.row}>
      <Text variant="metadata" color="textSubtle">
        {label}
      </Text>
      <Text weight="medium" selectable style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
  value: { fontSize: 14 },
});
