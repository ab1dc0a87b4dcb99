import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "../theme";
import { Card } from "./Card";
import { Text } from "./Text";

const MIN_TILE_WIDTH = 88;

export function StatTile({ value, label, valueColor }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }]}
    >
      <Text variant="title" color={valueColor} isTabular>
        {value}
      </Text>
      <Text variant="metadata" color="textSubtle">
        {label}
      </Text>
    </Card>
  );
}

export function StatTileRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  tile: { flex: 1, justifyContent: "center", gap: 0, padding: spacing.md },
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
